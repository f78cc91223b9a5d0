import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SAVE_FAILED_MESSAGE } from '@/hooks/use-database-mutation';
import { press, waitUntilIdle } from '@/test/render-app';
import { renderList } from '@/test/render-list';

async function swipeRow(release) {
  act(() =>
    fireGestureHandler(getByGestureTestId('swipe-to-delete'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, velocityX: 0, ...release },
    ]),
  );
  await waitUntilIdle();
}

test.each([
  ['a long swipe', { translationX: -100 }],
  ['a short, fast swipe', { translationX: -40, velocityX: -1000 }],
])('%s deletes the row', async (_, release) => {
  const app = await renderList({ entries: ['Milk'] });

  await swipeRow(release);

  expect(await app.readRows()).toHaveLength(0);
});

test.each([
  ['a short swipe', { translationX: -50 }],
  ['a swipe that is reversing', { translationX: -100, velocityX: 1000 }],
  ['a cancelled swipe', { translationX: -100, state: State.CANCELLED }],
])('%s keeps the row', async (_, release) => {
  const app = await renderList({ entries: ['Milk'] });

  await swipeRow(release);

  expect(await app.readRows()).toHaveLength(1);
});

test('a row whose deletion fails stays, and still opens its editor', async () => {
  const app = await renderList({ entries: ['Milk'] });
  app.driver.failNextWrite();

  await swipeRow({ translationX: -100 });
  expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();

  await press(/^Milk/);
  expect(screen.getByRole('button', { name: 'Dismiss' })).toBeOnTheScreen();
});
