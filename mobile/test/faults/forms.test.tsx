import { fireEvent, screen } from '@testing-library/react-native';

import { SAVE_FAILED_MESSAGE } from '@/hooks/use-database-mutation';
import { renderOpenTrip } from '@/test/closing-actions';
import { getField, press, renderApp, submitText, typeText, waitUntilIdle } from '@/test/render-app';
import { readProduct, seedClosedTrip } from '@/test/seed';
import { seedRecipe } from '@/test/seed-recipe';
import { createTestDatabase } from '@/test/test-database';

async function expectFailedSave(driver, save) {
  const initialTables = driver.dumpTables();
  driver.failNextWrite();
  await save();
  expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
  expect(driver.dumpTables()).toEqual(initialTables);
}

describe('trip row editor', () => {
  async function openEditor() {
    const app = await renderOpenTrip(['Pears']);
    fireEvent(screen.getByRole('checkbox', { name: 'Pears' }), 'longPress');
    await waitUntilIdle();
    return app;
  }

  test('keeps the typed quantity when the write fails', async () => {
    const { driver } = await openEditor();

    await expectFailedSave(driver, () => submitText('Quantity', '4'));

    expect(getField('Quantity')).toHaveDisplayValue('4');
  });

  test('shows an invalid quantity beside its field', async () => {
    await openEditor();

    await submitText('Quantity', '0');

    expect(screen.getByText('This must be more than 0')).toBeOnTheScreen();
    expect(getField('Quantity')).toHaveDisplayValue('0');
  });
});

test("the trip's add field keeps an invalid entry", async () => {
  await renderOpenTrip([]);
  await press('Add item');

  await submitText('Add item', 'x'.repeat(61));

  expect(screen.getByText('Use at most 60 characters')).toBeOnTheScreen();
  expect(getField('Add item')).toHaveDisplayValue('x'.repeat(61));
});

test('the recipe editor keeps its changes when the deletion fails', async () => {
  const storage = await createTestDatabase();
  const recipeId = await seedRecipe(storage.database, ['200 g Flour']);
  await renderApp({ storage, url: `/recipes/${recipeId}` });
  await typeText('Name', 'Crêpes');
  await press('Delete recipe');

  await expectFailedSave(storage.driver, () => press('Delete'));

  expect(getField('Name')).toHaveDisplayValue('Crêpes');
});

describe('product options', () => {
  async function selectOption(label) {
    const storage = await createTestDatabase();
    await seedClosedTrip(storage.database, { Milk: 100, 'Whole milk': 140 });
    const { id } = await readProduct(storage.database, 'Milk');
    const app = await renderApp({ storage, url: `/products/${id}` });
    await press('Product options');
    await press(label);
    return app;
  }

  test('the Default unit sheet stays open when the write fails', async () => {
    const { driver } = await selectOption('Default unit');

    await expectFailedSave(driver, () => press('Millilitres', 'radio'));

    expect(screen.getByRole('radio', { name: 'Millilitres' })).not.toBeChecked();
  });

  test('a failed change of aisle is reported', async () => {
    const { driver } = await selectOption('Aisle');

    await expectFailedSave(driver, () => press('Drinks', 'radio'));
  });

  test('a failed merge stays on the choice of products', async () => {
    const { driver, getPathname } = await selectOption('Merge with another product');
    await press(/^Whole milk/);

    await expectFailedSave(driver, () => press('Merge as “Milk”'));

    expect(getPathname()).toBe('/products/merge');
  });
});
