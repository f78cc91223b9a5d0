import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';

export function HistoryScreen(): ReactElement {
  return (
    <Screen isTab>
      <TabHeader title="History" />
    </Screen>
  );
}
