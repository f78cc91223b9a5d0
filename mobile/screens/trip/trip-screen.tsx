import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';

export function TripScreen(): ReactElement {
  return (
    <Screen isTab>
      <TabHeader title="Trip" />
    </Screen>
  );
}
