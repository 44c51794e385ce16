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
import {
  getReasonChoices,
  MAX_REASON_LENGTH,
  type ReasonChoice,
  reportFormSchema,
} from './reportForm';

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
      {choiceField.value === 'other' ? (
        // Replaces the list, which would push the field under the keyboard.
        <>
          <FormTextField
            control={control}
            name="details"
            label={t('report.detailsLabel')}
            characterLimit={MAX_REASON_LENGTH}
            multiline
            autoFocus
          />
          <Button
            variant="text"
            size="small"
            label={t('report.showReasons')}
            onPress={() => choiceField.onChange(null)}
          />
        </>
      ) : (
        <ReasonList
          choices={getReasonChoices(target.targetType)}
          value={choiceField.value}
          onChange={choiceField.onChange}
        />
      )}
    </Sheet>
  );
}

interface ReasonListProps {
  choices: ReasonChoice[];
  value: ReasonChoice | null;
  onChange(choice: ReasonChoice): void;
}

function ReasonList({ choices, value, onChange }: ReasonListProps) {
  const { t } = useTranslation('moderation');
  return (
    <View role="radiogroup" aria-label={t('report.reasonLabel')}>
      {choices.map((choice) => (
        <ListRow
          key={choice}
          role="radio"
          aria-checked={choice === value}
          title={t(`reasons.${choice}`)}
          leading={
            <Icon
              icon={choice === value ? CircleCheck : Circle}
              size={24}
              color={choice === value ? 'primaryText' : 'borderStrong'}
            />
          }
          hasChevron={choice === 'other'}
          onPress={() => onChange(choice)}
        />
      ))}
    </View>
  );
}
