import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  use,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type Ref,
  type RefObject,
} from 'react';
import { View, type ViewProps } from 'react-native';

/** FlashList's default on a phone, in points beyond each edge. */
const DRAW_DISTANCE = 250;
/** Outlasts a screen's first paint and its transition. */
const DRAW_DELAY_MS = 300;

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

  // Rows outside the viewport would otherwise be mounted before the first paint.
  const [drawDistance, setDrawDistance] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setDrawDistance(DRAW_DISTANCE), DRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <RowCountContext value={rowCountRef}>
      <FlashList
        CellRendererComponent={GuardedCell}
        drawDistance={drawDistance}
        maintainVisibleContentPosition={{ disabled: true }}
        {...props}
      />
    </RowCountContext>
  );
}
