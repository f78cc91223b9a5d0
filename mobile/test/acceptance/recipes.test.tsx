import { screen } from '@testing-library/react-native';

import { setProductAtHome } from '@/services/database/repositories/product-detail';
import { press, renderApp } from '@/test/render-app';
import { readProduct, seedList, seedOpenTrip } from '@/test/seed';
import { seedRecipe } from '@/test/seed-recipe';
import { createTestDatabase } from '@/test/test-database';

test("7. Merging: a list's 6 eggs and a doubled recipe's 3 make one row of 12", async () => {
  const storage = await createTestDatabase();
  await seedList(storage.database, 'Weekly shop', ['Eggs x6']);
  await seedRecipe(storage.database, ['Eggs x3'], { baseServings: 2 });
  await renderApp({ storage, url: '/recipes' });

  await press('Activate: Pancakes');
  await press('More servings');
  await press('More servings');
  await press('Add to next trip');
  await press(/Trip/, 'tab');
  await press('Weekly shop', 'checkbox');
  await press('Start trip');

  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  expect(screen.getByRole('checkbox', { name: 'Eggs' })).toHaveTextContent(/^Eggs12 /);
});

test('8. At-home ingredients: flour stays out of the trip that the others join', async () => {
  const storage = await createTestDatabase();
  await seedOpenTrip(storage.database, ['Bread']);
  await seedRecipe(storage.database, ['3 Eggs', '200 g Flour', '0.3 l Milk']);
  const { id: productId } = await readProduct(storage.database, 'Flour');
  await storage.database.write((transaction) =>
    setProductAtHome(transaction, { productId, atHome: true }),
  );
  await renderApp({ storage, url: '/recipes' });

  await press('Activate: Pancakes');
  await press(/^Add 2 items to trip/);
  await press(/Trip/, 'tab');

  expect(screen.getByRole('checkbox', { name: 'Eggs' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Milk' })).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: 'Flour' })).toBeNull();
});
