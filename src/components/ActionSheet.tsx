import { View } from 'react-native';

import type { IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconComponent;
  onPress(): void;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface ActionSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'caption'> {
  /** `false` entries are skipped, so an action can be written as `isOwner && { … }`. */
  actions: (SheetAction | false)[];
}

/** Closes itself before it runs the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions
          .filter((action) => action !== false)
          .map(({ label, onPress, ...rowProps }) => (
            <ListRow
              key={label}
              {...rowProps}
              title={label}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
