import type { Page } from '@playwright/test';

import { test } from './fixtures';
import { pressButton, scrollPages } from './page-actions';
import { createList, getField } from '../support/actions';

/** Starts on the Price book. */
async function openProduct(page: Page, name: string): Promise<void> {
  await page.getByLabel('Search products').fill(name);
  await pressButton(page, new RegExp(name));
  await page.getByRole('heading', { name }).waitFor();
}

async function chooseOption(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Product options');
  await pressButton(page, name);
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
  await pressButton(page, 'Back');
  await openProduct(page, 'Milk');
  await capture('product-full');
  await scrollPages(page, 1.2);
  await capture('product-purchases');
});

test('product options', async ({ page, openApp, capture }) => {
  await openApp('demo', { route: '/products' });
  await openProduct(page, 'Milk');
  await pressButton(page, 'Product options');
  await capture('product-menu');
  await pressButton(page, 'Default unit');
  await capture('product-default-unit');
  await pressButton(page, 'Dismiss');
  await chooseOption(page, 'Aisle');
  await capture('product-aisle');
  await pressButton(page, 'Dismiss');
  await chooseOption(page, 'Delete product');
  await capture('product-in-use');
  await pressButton(page, 'Dismiss');
  await chooseOption(page, 'Rename');
  await getField(page, 'Name').fill('');
  await pressButton(page, 'Save');
  await capture('product-rename-invalid');
  await getField(page, 'Name').fill('Eggs');
  await pressButton(page, 'Save');
  await capture('product-rename-conflict');
});

test('product archiving', async ({ page, openApp, capture }) => {
  await openApp('demo', { route: '/products' });
  await openProduct(page, 'Salmon');
  const productUrl = page.url();
  await chooseOption(page, 'Delete product');
  await capture('product-archive');
  await pressButton(page, 'Archive');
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
  await scrollPages(page, 1.2);
  await capture('product-extreme-purchases');
  await chooseOption(page, 'Merge with another product');
  await capture('merge-extreme');
  await page.getByLabel('Search products').last().fill('Schwarz');
  await pressButton(page, /Schwarz/);
  await capture('merge-extreme-confirm');
});

test('merge', async ({ page, openApp, capture }) => {
  await openApp('demo', { route: '/products' });
  await openProduct(page, 'Milk');
  await chooseOption(page, 'Merge with another product');
  await capture('merge-full');
  await pressButton(page, /Apples/);
  await capture('merge-confirm');
});

test('a single product', async ({ page, openApp, capture }) => {
  await openApp('empty');
  await createList(page, 'Weekly shop', ['Milk']);
  await pressButton(page, 'Back');
  await pressButton(page, 'Price book');
  await openProduct(page, 'Milk');
  await chooseOption(page, 'Merge with another product');
  await capture('merge-empty');
});

test('product, not found', async ({ page, openApp, capture }) => {
  await openApp('empty', { route: '/products/deleted' });
  await page.getByText('Product not found').waitFor();
  await capture('product-not-found');
});
