import { zodResolver } from '@hookform/resolvers/zod';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { type ReportTarget, useCreateReport } from '../../api/reports';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Icon } from '../../components/Icon';
import { InlineError } from '../../components/InlineError';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { getReasonChoices, MAX_REASON_LENGTH, reportFormSchema } from './reportForm';

interface ReportSheetProps extends ReportTarget {
  isOpen: boolean;
  onClose(): void;
}

/** Keep it mounted while it is closed: typed text then survives an accidental close. */
export function ReportSheet({ isOpen, onClose, ...target }: ReportSheetProps) {
  const { t } = useTranslation('moderation');
  const createReport = useCreateReport(target);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { choice: null, details: '' },
  });
  const { field: choiceField } = useController({ control, name: 'choice' });

  const submitReport = handleSubmit(({ reason }) =>
    createReport.mutate(reason, {
      onSuccess: ({ isAlreadyReported }) => {
        onClose();
        reset();
        showToast(
          isAlreadyReported
            ? { message: t('report.alreadyReported'), kind: 'info' }
            : { message: t('report.sent') },
        );
      },
    }),
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`report.title.${target.targetType}`)}
      caption={t('report.caption')}
      footer={
        <>
          <InlineError message={createReport.error && getErrorMessage(createReport.error)} />
          <Button
            label={t('report.send')}
            isDisabled={choiceField.value === null}
            isLoading={createReport.isPending}
            onPress={submitReport}
          />
        </>
      }
    >
      <View role="radiogroup" aria-label={t('report.reasonLabel')}>
        {getReasonChoices(target.targetType).map((choice) => {
          const isChecked = choice === choiceField.value;
          return (
            <ListRow
              key={choice}
              role="radio"
              aria-checked={isChecked}
              title={t(`reasons.${choice}`)}
              leading={
                <Icon
                  icon={isChecked ? CircleCheck : Circle}
                  size={24}
                  color={isChecked ? 'primaryText' : 'borderStrong'}
                />
              }
              onPress={() => choiceField.onChange(choice)}
            />
          );
        })}
      </View>
      {choiceField.value === 'other' && (
        <FormTextField
          control={control}
          name="details"
          label={t('report.detailsLabel')}
          characterLimit={MAX_REASON_LENGTH}
          multiline
          autoFocus
        />
      )}
    </Sheet>
  );
}
