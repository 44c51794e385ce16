import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../api/errorMessages';
import { Button } from './Button';
import { InlineError } from './InlineError';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface ConfirmSheetProps {
  isOpen: boolean;
  onClose(): void;
  /** Does not close the sheet, so that a request can show its progress and its error here. */
  onConfirm(): void;
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** A failed request's error. */
  error?: unknown;
  children?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  onClose,
  onConfirm,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  error,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      footer={
        <>
          <InlineError message={error ? getErrorMessage(error) : null} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('actions.cancel')} variant="outline" onPress={onClose} />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
      {children}
    </Sheet>
  );
}
