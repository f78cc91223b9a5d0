import type { ReactElement } from 'react';

import { NotFoundState } from '@/components/ui/not-found-state';
import { Screen } from '@/components/ui/screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <NotFoundState title="Page not found" />
    </Screen>
  );
}
