import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { OwnAdventure } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { FormLayout } from '../../../components/FormLayout';
import { FormTextField } from '../../../components/FormTextField';
import { RequestErrorBanner } from '../../../components/RequestErrorBanner';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { TITLE_LIMITS, titleFormSchema } from '../adventureRules';

interface TitleFormProps {
  initialTitle: string;
  hint?: string;
  submitLabel: string;
  saveTitle(title: string): Promise<OwnAdventure>;
  onSaved(adventure: OwnAdventure): void;
  /** Shown under the field. */
  children?: ReactNode;
}

export function TitleForm({
  initialTitle,
  hint,
  submitLabel,
  saveTitle,
  onSaved,
  children,
}: TitleFormProps) {
  const { t } = useTranslation('adventure');
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(titleFormSchema),
    defaultValues: { title: initialTitle },
  });
  const guard = useDiscardGuard(formState.isDirty);
  const save = useMutation({ mutationFn: saveTitle });

  const submitTitle = handleSubmit(({ title }) => {
    if (save.isPending) {
      return;
    }
    save.mutate(title, {
      onSuccess: (adventure) => {
        guard.allowLeaving();
        onSaved(adventure);
      },
    });
  });

  return (
    <>
      <FormLayout
        footer={
          <>
            <RequestErrorBanner error={save.error} onRetry={submitTitle} />
            <Button label={submitLabel} isLoading={save.isPending} onPress={submitTitle} />
          </>
        }
      >
        <FormTextField
          control={control}
          name="title"
          label={t('editor.titleLabel')}
          placeholder={t('editor.titlePlaceholder')}
          hint={hint}
          characterLimit={TITLE_LIMITS.max}
          autoFocus
          autoCapitalize="sentences"
          enterKeyHint="done"
          onSubmitEditing={() => submitTitle()}
        />
        {children}
      </FormLayout>
      <ConfirmSheet {...guard.sheetProps} />
    </>
  );
}
