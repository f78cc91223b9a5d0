import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';

export function RecipesScreen(): ReactElement {
  return (
    <Screen isTab>
      <TabHeader title="Recipes" />
    </Screen>
  );
}
