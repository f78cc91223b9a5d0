import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconIllustration } from '@/components/ui/illustration';

export function NotFoundState({ title }: { title: string }): ReactElement {
  return (
    <EmptyState
      illustration={<IconIllustration icon="search-outline" />}
      title={title}
      message="It may have been deleted, or the link is out of date."
    >
      <Button label="Go to Lists" onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}
