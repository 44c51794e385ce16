import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConfirmSheetProps } from '../components/ConfirmSheet';

interface DiscardGuard {
  /** Spread on a `ConfirmSheet`. */
  sheetProps: ConfirmSheetProps;
  /** Call after a successful save, before navigating away. */
  allowLeaving(): void;
}

/** Asks before any way of leaving the screen while `hasChanges` is true. */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => void): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function discardChanges() {
    setBlockedAction(null);
    onDiscard?.();
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return {
    sheetProps: {
      isOpen: blockedAction !== null,
      onClose: () => setBlockedAction(null),
      onConfirm: discardChanges,
      title: t('discardChanges.title'),
      message: t('discardChanges.message'),
      confirmLabel: t('discardChanges.confirm'),
      cancelLabel: t('discardChanges.cancel'),
      isDestructive: true,
    },
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
