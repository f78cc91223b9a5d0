import { screen } from '@testing-library/react-native';

import { getOpenTrip } from '@/services/database/repositories/open-trip';
import { renderOpenTrip } from '@/test/closing-actions';
import { getField, press, submitText, typeText } from '@/test/render-app';

/** Opens the sheet of the trip's only item. */
async function renderSheet(entry, paidLines?) {
  const app = await renderOpenTrip([entry], paidLines);
  await press(/Price of/);
  return { ...app, readItem: async () => (await app.database.read(getOpenTrip)).items[0] };
}

const getPriceButton = () => screen.getByRole('button', { name: /Price of/ });

test('shows a typed line price with its change', async () => {
  await renderSheet('3 Avocados', { Avocados: 130 });

  await submitText('Shelf price', '4.35');

  expect(getPriceButton()).toHaveTextContent('$4.35');
  expect(screen.getByRole('checkbox')).toHaveTextContent(/3 · \$1\.45 each · up 12%/);
});

test('applies a unit price to the quantity taken', async () => {
  const { readItem } = await renderSheet('1 kg Plums');
  await press('Per kg', 'radio');
  await typeText('Quantity taken', '0.345');

  await submitText('Shelf price', '6');

  expect(getPriceButton()).toHaveTextContent('$2.07');
  expect(await readItem()).toMatchObject({ quantity: 0.345, isQuantityEdited: true });
});

test('stores the price of a whole pack when the quantity is untouched', async () => {
  const { readItem } = await renderSheet('200 g Flour');
  await typeText('Shelf price', '1.30');
  await typeText('Sold in packs of', '1000');
  expect(getField('Quantity taken')).toHaveDisplayValue('1000');

  await press('Save');

  expect(screen.getByRole('checkbox')).toHaveTextContent(/1,000 g \(need 200 g\)/);
  expect(await readItem()).toMatchObject({
    isQuantityEdited: false,
    typedPrice: { cents: 130, perQuantity: 1000 },
  });
});

test('keeps a typed quantity when the pack size changes', async () => {
  await renderSheet('200 g Flour');
  await typeText('Quantity taken', '500');

  await typeText('Sold in packs of', '1000');

  expect(getField('Quantity taken')).toHaveDisplayValue('500');
});

test('rounds a quantity edited earlier up to a new pack size', async () => {
  const { readItem } = await renderSheet('200 g Flour');
  await submitText('Quantity taken', '300');
  await press(/Price of/);
  await typeText('Sold in packs of', '1000');

  await submitText('Shelf price', '1.30');

  expect(await readItem()).toMatchObject({ typedPrice: { cents: 130, perQuantity: 1000 } });
});

test('multiplies a pack price by the packs needed', async () => {
  await renderSheet('8 Eggs');
  await typeText('Sold in packs of', '6');
  await press('Per pack', 'radio');

  await submitText('Shelf price', '4.99');

  expect(getPriceButton()).toHaveTextContent('$9.98');
});

test('accepts a free item without a question', async () => {
  await renderSheet('Milk', { Milk: 150 });

  await submitText('Shelf price', '0');

  expect(getPriceButton()).toHaveTextContent('$0.00');
});

test('returns to the known price when the typed one is cleared', async () => {
  await renderSheet('Milk', { Milk: 150 });
  await submitText('Shelf price', '1.70');
  await press(/Price of/);

  await press('Clear price');

  expect(getPriceButton()).toHaveTextContent('$1.50');
});

test('saves an outlier only once it is confirmed', async () => {
  const { readItem } = await renderSheet('Milk', { Milk: 150 });
  await submitText('Shelf price', '15');
  expect(await readItem()).toMatchObject({ typedPrice: null });

  await press('Yes, save');

  expect(getPriceButton()).toHaveTextContent('$15.00');
});

test.each([
  ['Shelf price', '-4', "This can't be negative"],
  ['Quantity taken', '', 'Enter a quantity'],
  ['Sold in packs of', '0', 'This must be more than 0'],
])('shows the reason for an invalid %s', async (label, text, expectedMessage) => {
  await renderSheet('Milk');

  await submitText(label, text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('keeps the form when the write fails', async () => {
  const { driver } = await renderSheet('Milk');
  driver.failNextWrite();

  await submitText('Shelf price', '1.50');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(getField('Shelf price')).toHaveDisplayValue('1.50');
});

test('asks before leaving a typed price for the editor', async () => {
  await renderSheet('Milk');
  await typeText('Shelf price', '1.50');

  await press('Edit');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('links to the product', async () => {
  const { getPathname, readItem } = await renderSheet('Milk');

  await press('Price history');

  expect(getPathname()).toBe(`/products/${(await readItem()).productId}`);
});
