import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useHasShopperData } from '@/hooks/use-backup';

/** A button that appears only on a fresh install. */
export function RestoreOffer(): ReactElement | null {
  const hasData = useHasShopperData().data;
  if (hasData !== false) return null;
  return (
    <Button
      label="Restore a backup"
      variant="secondary"
      icon="cloud-download-outline"
      onPress={() => router.navigate('/settings/backup')}
    />
  );
}
