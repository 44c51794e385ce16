import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import type { ConfirmSheetProps } from '../../../components/ConfirmSheet';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';

interface LeaveEditorSheetProps extends Pick<
  ConfirmSheetProps,
  'isOpen' | 'onClose' | 'onConfirm'
> {
  onDiscard(): void;
}

/** `onConfirm` leaves the editor. The draft is already stored, so keeping it needs nothing more. */
export function LeaveEditorSheet({ isOpen, onClose, onConfirm, onDiscard }: LeaveEditorSheetProps) {
  const { t } = useTranslation(['framie', 'common']);

  function discardAndLeave() {
    onDiscard();
    onConfirm();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('editor.leaveTitle')}
      footer={
        <>
          <Button label={t('editor.keepDraft')} onPress={onConfirm} />
          <Button
            label={t('common:discardChanges.confirm')}
            variant="dangerSoft"
            onPress={discardAndLeave}
          />
          <Button label={t('common:discardChanges.cancel')} variant="outline" onPress={onClose} />
        </>
      }
    >
      <Text color="textSecondary">{t('editor.leaveMessage')}</Text>
    </Sheet>
  );
}
