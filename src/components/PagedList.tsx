import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type RefObject } from 'react';

interface PagedListProps<Row> extends FlashListProps<Row> {
  ref?: RefObject<FlashListRef<Row> | null>;
  onEndReached: () => void;
}

/**
 * A FlashList that asks for more rows only while it is displayed. Under an open detail its rows
 * measure zero, so it is always at its end, and would load every page.
 */
export function PagedList<Row>({
  ref,
  onEndReached,
  ...listProps
}: PagedListProps<Row>): ReactElement {
  const ownRef = useRef<FlashListRef<Row>>(null);
  const list = ref ?? ownRef;
  return (
    <FlashList
      {...listProps}
      ref={list}
      onEndReached={() => list.current?.getWindowSize().height !== 0 && onEndReached()}
    />
  );
}
