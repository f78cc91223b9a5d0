import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

type RowHighlight<Entry> = {
  listRef: RefObject<FlashListRef<Entry> | null>;
  highlightedKeys: string[];
  highlightRows: (keys: string[]) => void;
};

const HIGHLIGHT_DURATION_MS = 2500;

/** Marks rows for a moment. A single row is scrolled into view as soon as `entries` holds it. */
export function useRowHighlight<Entry extends { key: string }>(
  entries: Entry[],
): RowHighlight<Entry> {
  const listRef = useRef<FlashListRef<Entry>>(null);
  const isMotionReduced = useReducedMotion();
  const [highlightedKeys, highlightRows] = useState<string[]>([]);
  const targetKey = highlightedKeys.length === 1 ? highlightedKeys[0] : undefined;
  const index = entries.findIndex((entry) => entry.key === targetKey);

  useEffect(() => {
    if (index < 0) return;
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: !isMotionReduced });
  }, [highlightedKeys, index, isMotionReduced]);

  useEffect(() => {
    if (highlightedKeys.length === 0) return undefined;
    const timer = setTimeout(() => highlightRows([]), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highlightedKeys]);

  return { listRef, highlightedKeys, highlightRows };
}
