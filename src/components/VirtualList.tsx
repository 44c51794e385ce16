import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  ref?: Ref<View>;
  index: number;
}

/** Layout events are asynchronous, and FlashList throws when one names a removed index. */
function ListCell({ index: _index, onLayout, ...viewProps }: ListCellProps) {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => currentOnLayout.current?.(event)} />;
}

/** A FlashList that is safe to shrink, and that shows a new first row instead of holding the old one. */
export function VirtualList<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
