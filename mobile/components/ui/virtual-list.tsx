import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  use,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type Ref,
  type RefObject,
} from 'react';
import { View, type ViewProps } from 'react-native';

const RowCountContext = createContext<RefObject<number>>({ current: 0 });

/**
 * FlashList throws if a row's layout event arrives after `data` has shrunk below its `index`
 * (Shopify/flash-list#2291), so such an event is dropped.
 */
function GuardedCell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactElement {
  const rowCountRef = use(RowCountContext);
  return (
    <View
      {...props}
      onLayout={(event) => {
        if (index < rowCountRef.current) onLayout?.(event);
      }}
    />
  );
}

type Props<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A `FlashList` whose `data` may shrink at any time, as in a search. */
export function VirtualList<Item>(props: Props<Item>): ReactElement {
  const rowCount = props.data?.length ?? 0;
  const rowCountRef = useRef(rowCount);
  useLayoutEffect(() => {
    rowCountRef.current = rowCount;
  }, [rowCount]);

  return (
    <RowCountContext value={rowCountRef}>
      <FlashList
        CellRendererComponent={GuardedCell}
        maintainVisibleContentPosition={{ disabled: true }}
        {...props}
      />
    </RowCountContext>
  );
}
