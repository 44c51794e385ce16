import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet';
import { showToast } from './toast';

interface DeletionSheetProps extends Pick<
  ConfirmSheetProps,
  'isOpen' | 'onClose' | 'title' | 'message' | 'children'
> {
  mutation: UseMutationResult<void, Error, void>;
  /** The toast that follows the deletion. */
  successMessage: string;
  confirmLabel?: string;
}

/** Confirms the deletion of the resource that the screen shows, then leaves the screen. */
export function DeletionSheet({
  mutation,
  successMessage,
  confirmLabel,
  onClose,
  ...sheetProps
}: DeletionSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function leaveScreen() {
    onClose();
    navigation.goBack();
    showToast({ message: successMessage });
  }

  function closeSheet() {
    // Resetting a pending mutation would drop its `onSuccess` callback.
    if (mutation.isError) {
      mutation.reset();
    }
    onClose();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      onClose={closeSheet}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: leaveScreen })}
      confirmLabel={confirmLabel ?? t('actions.delete')}
      isDestructive
      isLoading={mutation.isPending}
      error={mutation.error}
    />
  );
}
