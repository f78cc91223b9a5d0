import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createBackedUpPhone, restorePhone } from '@/test/backup-phone';
import { press, renderApp } from '@/test/render-app';

test("a toast's Undo is withdrawn before a restore can replace its data", async () => {
  const phone = await createBackedUpPhone();
  await restorePhone(phone);
  await renderApp({ url: '/settings/aisles', storage: phone.storage, services: phone.services });
  await press('Move Bakery up');
  await press('Reset order');
  act(() => router.navigate('/settings/backup'));
  expect(screen.getByText('Aisle order reset')).toBeOnTheScreen();

  await press(/Undo restore/);

  expect(screen.queryByText('Aisle order reset', { includeHiddenElements: true })).toBeNull();
});
