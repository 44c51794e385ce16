import { type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  ref?: Ref<View>;
  index: number;
}

/**
 * The `CellRendererComponent` of a FlashList whose data can shrink. Layout events are asynchronous,
 * and FlashList throws when one names an index that it no longer has.
 */
export function ListCell({ index: _index, onLayout, ...viewProps }: ListCellProps) {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => currentOnLayout.current?.(event)} />;
}
