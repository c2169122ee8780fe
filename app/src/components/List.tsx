import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useAfterPaint } from '../hooks/useAfterPaint';

/** How far past the screen's edges rows are kept ready for a scroll. */
const DRAW_DISTANCE = 250;

/** A list of any length. Its first frame has only the rows in view, and rows that arrive on top show at once. */
export function List<Item>(props: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
      tabIndex={0}
      maintainVisibleContentPosition={{ disabled: true }}
      drawDistance={useAfterPaint() ? DRAW_DISTANCE : 0}
      {...props}
    />
  );
}
