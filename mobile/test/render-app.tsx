import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '@/contexts/services-context';
import type { Services } from '@/services/services';
import { createTestDatabase, type TestDatabase } from '@/test/test-database';
import { createTestServices } from '@/test/test-services';

type RenderOptions = {
  /** A database that the test has seeded; by default a fresh install. */
  storage?: TestDatabase;
  url?: string;
  locale?: string;
  services?: Partial<Services>;
};

/** Lets pending reads, writes and renders finish. A screen's reads can start further reads. */
export async function waitUntilIdle(): Promise<void> {
  for (let round = 0; round < 4; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(20));
  }
}

/** Renders the real routes on a real in-memory SQLite database. */
export async function renderApp({ url = '/', locale = 'en-US', ...options }: RenderOptions = {}) {
  const storage = options.storage ?? (await createTestDatabase());
  const services = { ...createTestServices(storage, locale), ...options.services };
  const view = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await waitUntilIdle();
  return { ...storage, storage, services, getPathname: view.getPathname, unmount: view.unmount };
}

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await waitUntilIdle();
}

/** The text input labelled `label`. */
export function getField(label: string | RegExp) {
  const fields = screen.getAllByLabelText(label).filter((element) => element.type === 'TextInput');
  if (fields.length !== 1)
    throw new Error(`Expected 1 field labelled ${label}, found ${fields.length}`);
  return fields[0];
}

export async function typeText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(getField(label), text);
  await waitUntilIdle();
}

/** Types `text` and presses the keyboard's return key. */
export async function submitText(label: string | RegExp, text: string): Promise<void> {
  await typeText(label, text);
  fireEvent(getField(label), 'submitEditing');
  await waitUntilIdle();
}
