import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { BackBar } from '@/components/ui/screen-header';
import { useExportPurchases } from '@/screens/backup/use-export-purchases';

export function BackupScreen(): ReactElement {
  const exportPurchases = useExportPurchases();
  return (
    <Screen>
      <BackBar />
      <Button label="Export purchases" onPress={exportPurchases} />
    </Screen>
  );
}
