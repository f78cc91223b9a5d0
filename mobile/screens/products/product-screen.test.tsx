import { fireEvent, screen } from '@testing-library/react-native';

import { getField, press, renderApp, submitText } from '@/test/render-app';
import { readProduct, seedClosedTrip, seedList, seedOpenTrip } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';

/** Closes one trip a day from 1 January for each of `trips`, runs `seedMore` and opens Milk. */
async function renderMilk({ trips = [], currencyCode = 'USD', seedMore = async () => {} }) {
  const storage = await createTestDatabase({ currencyCode });
  for (const [index, lineTotals] of trips.entries()) {
    storage.clock.setTime(new Date(2027, 0, 1 + index, 12).getTime());
    await seedClosedTrip(storage.database, lineTotals);
  }
  await seedMore(storage.database);
  const { id } = await readProduct(storage.database, 'Milk');
  return renderApp({ storage, url: `/products/${id}` });
}

async function selectOption(label) {
  await press('Product options');
  await press(label);
}

const getGraph = () => screen.getByRole('slider', { name: 'Price over time' });

describe('Product detail', () => {
  test('shows a dash and no graph without a price', async () => {
    await renderMilk({ seedMore: (database) => seedList(database, 'Weekly shop', ['Milk']) });

    expect(screen.getByText('—')).toBeOnTheScreen();
    expect(screen.queryByRole('slider')).toBeNull();
  });

  test('shows the recent change', async () => {
    await renderMilk({ trips: [{ Milk: 100 }, { Milk: 140 }] });

    expect(screen.getByText('up 20% since 1 Jan')).toBeOnTheScreen();
  });

  test('graphs one unit at a time', async () => {
    await renderMilk({ trips: [{ '1 Milk': 90 }, { '1 l Milk': 150 }, { '2 l Milk': 320 }] });
    expect(screen.getAllByTestId('price-point')).toHaveLength(2);

    await press('each', 'radio');

    expect(screen.getAllByTestId('price-point')).toHaveLength(1);
    expect(screen.getByText('1 price so far: $0.90 on 1 Jan')).toBeOnTheScreen();
  });

  test('marks an inferred price in the panel, the graph and the table', async () => {
    await renderMilk({ seedMore: (database) => seedClosedTrip(database, { Milk: null }, 150) });

    expect(screen.getByTestId('inferred-price-point')).toBeOnTheScreen();
    expect(screen.getAllByText('Inferred')).toHaveLength(2);
  });

  test('shows the value of a touched point', async () => {
    await renderMilk({ trips: [{ Milk: 100 }, { Milk: 140 }, { Milk: 120 }] });
    fireEvent(getGraph(), 'layout', { nativeEvent: { layout: { width: 300 } } });

    fireEvent(getGraph(), 'responderGrant', { nativeEvent: { locationX: 160 } });

    expect(screen.getByText('Sat 2 Jan · $1.40 · typed')).toBeOnTheScreen();
  });

  test('lets a screen reader step back from the newest point', async () => {
    await renderMilk({ trips: [{ Milk: 100 }, { Milk: 140 }] });
    const event = { nativeEvent: { actionName: 'decrement' } };

    fireEvent(getGraph(), 'accessibilityAction', event);
    fireEvent(getGraph(), 'accessibilityAction', event);

    expect(getGraph()).toHaveAccessibilityValue({ text: 'Fri 1 Jan · $1.00 · typed' });
  });

  test('draws 500 prices as one line and renders only some of their rows', async () => {
    await renderMilk({ trips: Array.from({ length: 500 }, (_, index) => ({ Milk: 100 + index })) });

    expect(screen.getByTestId('price-line').props.d.split('L')).toHaveLength(500);
    expect(screen.getAllByLabelText(/, paid /).length).toBeLessThan(60);
  });

  test('shows yen without decimals', async () => {
    await renderMilk({ trips: [{ Milk: 1280 }], currencyCode: 'JPY' });

    expect(screen.getByRole('button', { name: /paid ¥1,280 each/ })).toBeOnTheScreen();
    expect(screen.queryByText(/¥[\d,]+\./)).toBeNull();
  });

  test('opens the trip of a purchase', async () => {
    const { getPathname, driver } = await renderMilk({ trips: [{ Milk: 150 }] });

    await press(/paid \$1\.50/);

    expect(getPathname()).toBe(`/trips/${driver.dumpTables().trips[0].id}`);
  });

  test('says when the product does not exist', async () => {
    await renderApp({ url: '/products/missing' });

    expect(screen.getByText('Product not found')).toBeOnTheScreen();
  });
});

describe('Product options', () => {
  const trips = [{ Milk: 150, 'Whole milk': 170 }];

  test('renames', async () => {
    await renderMilk({ trips });
    await selectOption('Rename');

    await submitText('Name', 'Oat milk');

    expect(screen.getByRole('heading', { name: 'Oat milk' })).toBeOnTheScreen();
  });

  test('refuses a blank name', async () => {
    await renderMilk({ trips });
    await selectOption('Rename');

    await submitText('Name', '  ');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });

  test('keeps the typed name when the write fails', async () => {
    const { driver } = await renderMilk({ trips });
    await selectOption('Rename');
    driver.failNextWrite();

    await submitText('Name', 'Oat milk');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(getField('Name')).toHaveDisplayValue('Oat milk');
  });

  test('offers a merge when a rename collides', async () => {
    await renderMilk({ trips });
    await selectOption('Rename');
    await submitText('Name', 'WHOLE MILK');

    await press('Merge');

    expect(screen.getByRole('heading', { name: 'Whole milk' })).toBeOnTheScreen();
    expect(screen.getByText('$1.60 each')).toBeOnTheScreen();
  });

  test('offers a merge with an archived product', async () => {
    const seedMore = (database) =>
      database.write(({ run }) => run(`UPDATE products SET is_archived = (name <> 'Milk')`));
    await renderMilk({ trips, seedMore });
    await selectOption('Rename');

    await submitText('Name', 'Whole milk');

    expect(screen.getByText(/An archived product already has that name/)).toBeOnTheScreen();
  });

  test('merges a picked product under the chosen name', async () => {
    const { driver } = await renderMilk({ trips });
    await selectOption('Merge with another product');
    await press(/^Whole milk/);

    await press('Merge as “Milk”');

    expect(screen.getByText('$1.60 each')).toBeOnTheScreen();
    expect(driver.dumpTables().products).toMatchObject([{ name: 'Milk' }]);
  });

  test('stores the default unit, the aisle and the at-home flag', async () => {
    const { database } = await renderMilk({ trips });

    await selectOption('Default unit');
    await press('Millilitres', 'radio');
    await selectOption('Aisle');
    await press('Drinks', 'radio');
    await selectOption('Mark as at home');

    expect(await readProduct(database, 'Milk')).toMatchObject({
      defaultUnit: 'ml',
      category: 'drinks',
      atHome: true,
    });
  });

  test.each([
    ['Open list Weekly shop', /^\/lists\//],
    ['Open your trip', /^\/trip$/],
  ])('blocks deletion with the link "%s"', async (label, expectedPathname) => {
    async function seedMore(database) {
      await seedList(database, 'Weekly shop', ['Milk']);
      await seedOpenTrip(database, ['Milk']);
    }
    const { getPathname } = await renderMilk({ seedMore });
    await selectOption('Delete product');
    expect(screen.getByText('Still in use')).toBeOnTheScreen();

    await press(label);

    expect(getPathname()).toMatch(expectedPathname);
  });

  test('brings an archived product back', async () => {
    const seedMore = (database) =>
      database.write(({ run }) => run('UPDATE products SET is_archived = 1'));
    await renderMilk({ trips, seedMore });

    await press('Bring it back');

    expect(screen.queryByText('Archived')).toBeNull();
  });
});
