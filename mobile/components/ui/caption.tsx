import type { ReactElement, ReactNode } from 'react';

import { Text } from '@/components/ui/text';

/** A line of secondary text. Renders nothing if `children` is empty. */
export function Caption({ children }: { children: ReactNode }): ReactElement | null {
  if (!children) return null;
  return (
    <Text variant="caption" color="textSecondary">
      {children}
    </Text>
  );
}
