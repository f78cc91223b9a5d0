import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { CardSegment } from '@/components/ui/card';
import { getGroupEdges } from '@/lib/aisles';

/** Draws a few rows as one card. A long list uses `CardSegment` in a `VirtualList`. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <CardSegment key={row.key} {...getGroupEdges(index, rows.length)}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}
