import type { ReactNode } from 'react';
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
  /** Rows above the actions that leave the sheet open, such as a switch. */
  children?: ReactNode;
}

/** Closes itself before it runs the chosen action. */
export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <View>
        {children}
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
