import { act, render, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { Text } from 'react-native';

import { useDatabase } from '@/contexts/database-context';
import { ServicesContext } from '@/contexts/services-context';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { DatabaseProvider } from '@/screens/shell/database-provider';
import { getListSummaries } from '@/services/database/repositories/lists';
import { waitUntilIdle } from '@/test/render-app';
import { seedList } from '@/test/seed';
import { createTestDatabase } from '@/test/test-database';
import { createTestServices } from '@/test/test-services';

// TanStack Query does not restart a first load or an unobserved fetch when it is invalidated, and a
// fetch's success clears the invalidation. The database's queue is what keeps such a result current.

jest.mock('expo-router', () => ({ ...jest.requireActual('expo-router'), useIsFocused: jest.fn() }));

const READ_DURATION_MS = 1000;

async function readListCountSlowly(connection) {
  const lists = await getListSummaries(connection);
  await new Promise((resolve) => setTimeout(resolve, READ_DURATION_MS));
  return lists.length;
}

function ListCount({ onDatabase }) {
  const database = useDatabase();
  useEffect(() => onDatabase(database), [database, onDatabase]);
  return <Text>Lists: {useDatabaseQuery(['listCount'], readListCountSlowly).data}</Text>;
}

/** Returns while the first read is still in flight. */
async function renderListCount() {
  jest.useFakeTimers();
  const services = createTestServices(await createTestDatabase(), 'en-US');
  const onDatabase = jest.fn();
  const createTree = (isFocused) => {
    jest.mocked(useIsFocused).mockReturnValue(isFocused);
    return (
      <ServicesContext value={services}>
        <DatabaseProvider>
          <ListCount onDatabase={onDatabase} />
        </DatabaseProvider>
      </ServicesContext>
    );
  };
  render(createTree(true));
  await waitUntilIdle();
  return {
    startWrite: () => void seedList(onDatabase.mock.calls[0][0], 'Party', []),
    setFocused: (isFocused) => screen.rerender(createTree(isFocused)),
  };
}

const finishReads = () => act(() => jest.advanceTimersByTimeAsync(5 * READ_DURATION_MS));

test('shows a write that started during the first load', async () => {
  const { startWrite } = await renderListCount();

  startWrite();
  await finishReads();

  expect(screen.getByText('Lists: 1')).toBeOnTheScreen();
});

test('shows, on refocus, a write that started during an unfocused fetch', async () => {
  const { startWrite, setFocused } = await renderListCount();
  setFocused(false);
  startWrite();
  await finishReads();

  setFocused(true);
  await finishReads();

  expect(screen.getByText('Lists: 1')).toBeOnTheScreen();
});
