import { screen } from '@testing-library/react-native';

import { getField, press, submitText, typeText } from '@/test/render-app';
import { renderList } from '@/test/render-list';

async function pasteText(text, options = {}) {
  const app = await renderList({ ...options, services: { readClipboard: async () => text } });
  await press('Paste items');
  return app;
}

test('shows each line with the product that it joins and its price, and the headings', async () => {
  await pasteText('Fruit:\n- 2 kg tomato\n- Kiwis', { trips: [{ '1 kg Tomatoes': 300 }] });

  expect(screen.getByRole('checkbox', { name: 'Tomatoes' })).toHaveTextContent(/for “tomato”/);
  expect(screen.getByRole('checkbox', { name: 'Kiwis' })).toHaveTextContent(/new product/);
  expect(screen.getByText('$6.00')).toBeOnTheScreen();
  expect(screen.getByText('from $6.00')).toBeOnTheScreen();
  expect(screen.getByText('Heading, not added: Fruit')).toBeOnTheScreen();
});

test('leaves out unticked lines and those ticked in the text', async () => {
  const { readRows } = await pasteText('[ ] Milk x2\n[x] Eggs\n[ ] Bread');

  await press('Bread', 'checkbox');
  await press('Add 1 item');

  expect(await readRows()).toEqual(['2 Milk']);
});

test('reviews several lines pasted into the add field', async () => {
  const { readRows } = await renderList();

  await typeText('Add item', 'Milk x2\r\n500g Flour\n');
  await press('Add 2 items');

  expect(await readRows()).toEqual(['2 Milk', '500 g Flour']);
  expect(getField('Add item')).toHaveDisplayValue('');
});

test('offers to split one line that names several items', async () => {
  const { readRows } = await renderList();
  await typeText('Add item', '2 Eggs, Bread and Milk');

  await press('Add as 3 separate items');
  await press('Add 3 items');

  expect(await readRows()).toEqual(['2 Eggs', '1 Bread', '1 Milk']);
});

test('keeps one line with a trailing line break in the add field', async () => {
  await renderList();

  await typeText('Add item', 'Milk x2\n');

  expect(getField('Add item')).toHaveDisplayValue('Milk x2');
});

test('adds a flagged line as the shopper corrects it', async () => {
  const { readRows } = await pasteText('Milk\n2 cups Flour');
  await press(/2 cups Flour/);

  await submitText('Item and quantity', '250 g Flour');
  await press('Add 2 items');

  expect(await readRows()).toEqual(['1 Milk', '250 g Flour']);
});

test('refuses a correction that is still invalid', async () => {
  await pasteText('Milk\n2 cups Flour');
  await press(/2 cups Flour/);

  await submitText('Item and quantity', '0 g Flour');

  expect(screen.getByText('This must be more than 0')).toBeOnTheScreen();
});

test('adds a flagged line without its measure on request', async () => {
  const { readRows } = await pasteText('1 tsp Salt');
  await press(/1 tsp Salt/);

  await press('Just add “Salt”');
  await press('Add 1 item');

  expect(await readRows()).toEqual(['1 Salt']);
});

test('asks before dropping a flagged line', async () => {
  const { readRows } = await pasteText('Milk\n2 cups Flour');

  await press('Add 1 item');
  expect(screen.getByText('Leave out 1 line?')).toBeOnTheScreen();
  expect(await readRows()).toEqual([]);
  await press('Add the rest');

  expect(await readRows()).toEqual(['1 Milk']);
});

test('keeps the review with its changes when the write fails', async () => {
  const { driver, readRows } = await pasteText('Milk\nBread\n2 cups Flour');
  await press('Bread', 'checkbox');
  await press(/2 cups Flour/);
  await submitText('Item and quantity', '250 g Flour');
  driver.failNextWrite(1);

  await press('Add 2 items');
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  await press('Add 2 items');

  expect(await readRows()).toEqual(['1 Milk', '250 g Flour']);
});

test('asks before discarding a changed review', async () => {
  await pasteText('Milk\nBread');
  await press('Bread', 'checkbox');

  await press('Dismiss');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test.each([
  ['empty', async () => ''],
  ['refused', () => Promise.reject(new Error('Permission denied'))],
])('offers a field when the clipboard is %s', async (_, readClipboard) => {
  const { readRows } = await renderList({ services: { readClipboard } });
  await press('Paste items');

  await typeText('Items, one per line', 'Milk\nBread');
  await press('Review');
  await press('Add 2 items');

  expect(await readRows()).toEqual(['1 Milk', '1 Bread']);
});

const createLines = (count) => Array.from({ length: count }, (_, i) => `Item ${i}z`).join('\n');

test('renders only the visible part of 500 lines and adds them all', async () => {
  const { readRows } = await pasteText(createLines(500));
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(100);

  await press('Add 500 items');

  expect(await readRows()).toHaveLength(500);
});

test('keeps a paste of 501 lines in the field with the reason', async () => {
  await pasteText(createLines(501));

  expect(screen.getByText('Paste at most 500 items at a time')).toBeOnTheScreen();
  expect(getField('Items, one per line')).toHaveDisplayValue(createLines(501));
});
