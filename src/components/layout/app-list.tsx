import {
  FlashList,
  useFlashListContext,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ComponentProps, ReactNode, Ref } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

type CellProps = ComponentProps<typeof View> & { index: number };

/**
 * Drops a layout event that arrives after `data` has shrunk below `index`, for which FlashList
 * throws "index out of bounds": https://github.com/Shopify/flash-list/issues/2291
 */
function ListCell({ index, onLayout, ...viewProps }: CellProps): ReactNode {
  const listContext = useFlashListContext();

  function reportLayout(event: LayoutChangeEvent): void {
    if (listContext?.getRef()?.getLayout(index)) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={reportLayout} />;
}

type Props<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/**
 * A `FlashList` with the app's defaults. FlashList applies `data` while it renders, so `data` must
 * not change in a render that React can discard: a deferred value or a route parameter.
 */
export function AppList<Item>(props: Props<Item>): ReactNode {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
