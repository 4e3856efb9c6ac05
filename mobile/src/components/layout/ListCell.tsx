import { useFlashListContext } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import type { LayoutChangeEvent, ViewProps } from 'react-native';

type Props = ViewProps & { ref?: Ref<View>; index: number };

/**
 * The `CellRendererComponent` for a FlashList whose data can shrink. FlashList throws if a layout
 * event arrives after its `index` was removed: https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ index, onLayout, ...viewProps }: Props): ReactNode {
  const listContext = useFlashListContext();

  function handleLayout(event: LayoutChangeEvent): void {
    const indexExists = listContext?.getRef()?.getLayout(index) !== undefined;
    if (indexExists) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}
