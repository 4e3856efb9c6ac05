// eslint-disable-next-line no-restricted-imports -- This is the wrapper that the rule requires.
import { FlashList } from '@shopify/flash-list';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';

import { ListCell } from './ListCell';

type Props<Item> = Omit<FlashListProps<Item>, 'CellRendererComponent'> & {
  ref?: Ref<FlashListRef<Item>>;
};

// FlashList anchors the scroll position by default, which hides a row inserted at index 0.
const NO_SCROLL_ANCHORING = { disabled: true };

/** A FlashList whose `data` can shrink, and whose rows take a tap while the keyboard is open. */
export function VirtualList<Item>(props: Props<Item>): ReactNode {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      {...props}
      CellRendererComponent={ListCell}
    />
  );
}
