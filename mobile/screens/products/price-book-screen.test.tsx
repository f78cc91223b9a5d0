import { screen } from '@testing-library/react-native';
import sortBy from 'lodash/sortBy';
import { StyleSheet } from 'react-native';

import { press, renderApp, typeText } from '@/test/render-app';
import { seedClosedTrip, seedList } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

const TRIPS = [
  { Milk: 100, 'Crème fraîche': 200, Apples: 100, Tea: 100, Bread: 100 },
  { Milk: 200, 'Crème fraîche': 200, Apples: 120, Tea: 50, Bread: 90 },
];
const PRODUCT_NAME = /^(Milk|Crème fraîche|Apples|Tea|Bread)$/;

async function renderPriceBook() {
  const storage = await createTestDatabase();
  for (const lineTotals of TRIPS) await seedClosedTrip(storage.database, lineTotals);
  return renderApp({ storage, url: '/products' });
}

/** FlashList recycles its cells, so only their offsets give the order on screen. */
function getRowOffset(element) {
  return StyleSheet.flatten(element.props.style)?.top ?? getRowOffset(element.parent);
}
const getNames = () =>
  sortBy(screen.getAllByText(PRODUCT_NAME), getRowOffset).map((text) => text.props.children);

test('has an empty state', async () => {
  await renderApp({ url: '/products' });

  expect(screen.getByText('No products yet')).toBeOnTheScreen();
});

test('finds Crème fraîche by creme', async () => {
  await renderPriceBook();

  await typeText('Search products', 'creme');

  expect(getNames()).toEqual(['Crème fraîche']);
});

test('says when nothing matches', async () => {
  await renderPriceBook();

  await typeText('Search products', 'xyz');

  expect(screen.getByText('No match')).toBeOnTheScreen();
});

test.each([
  ['A–Z', ['Apples', 'Bread', 'Crème fraîche', 'Milk', 'Tea']],
  ['Biggest rise', ['Milk', 'Apples', 'Bread', 'Crème fraîche', 'Tea']],
  ['Biggest fall', ['Tea', 'Bread', 'Apples', 'Crème fraîche', 'Milk']],
])('sorts by %s', async (label, expectedNames) => {
  await renderPriceBook();

  await press(label, 'radio');

  expect(getNames()).toEqual(expectedNames);
});

test('hides a product once it is archived', async () => {
  await renderPriceBook();
  await press(/^Milk/);
  await press('Product options');
  await press('Delete product');

  await press('Archive');

  expect(getNames()).toEqual(['Apples', 'Bread', 'Crème fraîche', 'Tea']);
});

test('renders only some of 2,000 products', async () => {
  const names = Array.from({ length: 2000 }, (_, index) => `Item n${index}a`);
  const storage = await createTestDatabase();
  await seedList(storage.database, 'Everything', names);

  await renderApp({ storage, url: '/products' });

  expect(screen.getByText('2000 products')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Item n/).length).toBeLessThan(60);
});
