import type { Page } from '@playwright/test';

import { test } from './fixtures';
import { pressButtons, scrollDown } from './scene-actions';
import { createList, getField } from '../support/actions';

/** Starts on the Price book. */
async function openProduct(page: Page, name: string): Promise<void> {
  await page.getByLabel('Search products').fill(name);
  await pressButtons(page, new RegExp(name));
  await page.getByRole('heading', { name }).waitFor();
}

async function chooseOption(page: Page, name: string): Promise<void> {
  await pressButtons(page, 'Product options', name);
}

test('price book, empty and failing', async ({ page, openApp, capture, setDatabaseFault }) => {
  await openApp('empty', { route: '/products' });
  await capture('price-book-empty');
  await setDatabaseFault('read');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await page.getByText("Couldn't load this").waitFor();
  await capture('price-book-error');
});

test('price book and product', async ({ page, openApp, capture }) => {
  await openApp('demo', { route: '/products' });
  await capture('price-book-full');
  await page.getByLabel('Search products').fill('Quince');
  await capture('price-book-no-match');
  await openProduct(page, 'Ketchup');
  await capture('product-unpriced');
  await pressButtons(page, 'Back');
  await openProduct(page, 'Milk');
  await capture('product-full');
  await scrollDown(page, 800);
  await capture('product-purchases');
});

test('product options', async ({ page, openApp, capture }) => {
  await openApp('demo', { route: '/products' });
  await openProduct(page, 'Milk');
  await pressButtons(page, 'Product options');
  await capture('product-menu');
  await pressButtons(page, 'Default unit');
  await capture('product-default-unit');
  await pressButtons(page, 'Dismiss');
  await chooseOption(page, 'Aisle');
  await capture('product-aisle');
  await pressButtons(page, 'Dismiss');
  await chooseOption(page, 'Delete product');
  await capture('product-in-use');
  await pressButtons(page, 'Dismiss');
  await chooseOption(page, 'Rename');
  await getField(page, 'Name').fill('');
  await pressButtons(page, 'Save');
  await capture('product-rename-invalid');
  await getField(page, 'Name').fill('Eggs');
  await pressButtons(page, 'Save');
  await capture('product-rename-conflict');
});

test('product archiving', async ({ page, openApp, capture }) => {
  await openApp('demo', { route: '/products' });
  await openProduct(page, 'Salmon');
  const productUrl = page.url();
  await chooseOption(page, 'Delete product');
  await capture('product-archive');
  await pressButtons(page, 'Archive');
  await page.getByText('No match').waitFor();
  await page.goForward();
  await page.waitForURL(productUrl);
  await page.getByText('Bring it back').waitFor();
  await capture('product-archived');
});

test('products, extreme', async ({ page, openApp, capture }) => {
  await openApp('extreme', { route: '/products' });
  await capture('price-book-extreme');
  await openProduct(page, 'Iberian ham');
  await capture('product-extreme');
  await scrollDown(page, 800);
  await capture('product-extreme-purchases');
  await chooseOption(page, 'Merge with another product');
  await capture('merge-extreme');
  await page.getByLabel('Search products').last().fill('Schwarz');
  await pressButtons(page, /Schwarz/);
  await capture('merge-extreme-confirm');
});

test('merge', async ({ page, openApp, capture }) => {
  await openApp('demo', { route: '/products' });
  await openProduct(page, 'Milk');
  await chooseOption(page, 'Merge with another product');
  await capture('merge-full');
  await pressButtons(page, /Apples/);
  await capture('merge-confirm');
});

test('a single product', async ({ page, openApp, capture }) => {
  await openApp('empty');
  await createList(page, 'Weekly shop', ['Milk']);
  await pressButtons(page, 'Back', 'Price book');
  await openProduct(page, 'Milk');
  await chooseOption(page, 'Merge with another product');
  await capture('merge-empty');
});

test('product, not found', async ({ page, openApp, capture }) => {
  await openApp('empty', { route: '/products/deleted' });
  await page.getByText('Product not found').waitFor();
  await capture('product-not-found');
});
