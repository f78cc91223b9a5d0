import { test } from './fixtures';

test('lists', async ({ openApp, capture }) => {
  await openApp('empty');
  await capture('lists-empty');
  await openApp('demo');
  await capture('lists-full');
});
