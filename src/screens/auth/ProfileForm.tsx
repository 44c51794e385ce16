import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/ApiError';
import { getErrorMessage } from '../../api/errorMessages';
import { useMe, useUpdateProfile } from '../../api/me';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FormLayout } from '../../components/FormLayout';
import { FormTextField } from '../../components/FormTextField';
import { RequestErrorBanner } from '../../components/RequestErrorBanner';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { DISPLAY_NAME_MAX_LENGTH, profileSchema } from './authSchemas';
import { AvatarPicker } from './AvatarPicker';

interface ProfileFormProps {
  submitLabel: string;
  /** Scrolls with the fields. */
  introduction?: ReactNode;
  onSaved?(): void;
}

/** The body of Profile setup and Edit profile. It saves the profile and guards unsaved changes. */
export function ProfileForm({ submitLabel, introduction, onSaved }: ProfileFormProps) {
  const { t } = useTranslation('auth');
  const me = useMe();
  const update = useUpdateProfile();
  const { control, formState, handleSubmit, setError, setFocus, setValue } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: {
      handle: me.handle ?? '',
      displayName: me.displayName ?? '',
      avatarPath: me.avatarPath,
      avatarUri: null,
    },
  });
  const [handle, avatarPath, avatarUri] = useWatch({
    control,
    name: ['handle', 'avatarPath', 'avatarUri'],
  });
  const guard = useDiscardGuard(formState.isDirty);

  const saveProfile = handleSubmit((changes) => {
    if (update.isPending) {
      return;
    }
    update.mutate(changes, {
      onSuccess: () => {
        guard.allowLeaving();
        onSaved?.();
      },
      onError: (error) => {
        if (hasErrorCode(error, 'handle_taken')) {
          setError('handle', { message: getErrorMessage(error) }, { shouldFocus: true });
        }
      },
    });
  });

  function removeAvatar() {
    setValue('avatarUri', null, { shouldDirty: true });
    setValue('avatarPath', null, { shouldDirty: true });
  }

  return (
    <>
      <FormLayout
        footer={
          <>
            {!hasErrorCode(update.error, 'handle_taken') && (
              <RequestErrorBanner error={update.error} onRetry={saveProfile} />
            )}
            <Button label={submitLabel} isLoading={update.isPending} onPress={saveProfile} />
          </>
        }
      >
        {introduction}
        <AvatarPicker
          handle={handle}
          avatarPath={avatarPath}
          avatarUri={avatarUri}
          onPick={(uri) => setValue('avatarUri', uri, { shouldDirty: true })}
          onRemove={removeAvatar}
        />
        <FormTextField
          control={control}
          name="handle"
          label={t('profile.handle')}
          hint={t('profile.handleHint')}
          prefix="@"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('displayName')}
        />
        <FormTextField
          control={control}
          name="displayName"
          label={t('profile.displayName')}
          characterLimit={DISPLAY_NAME_MAX_LENGTH}
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="done"
          onSubmitEditing={() => saveProfile()}
        />
      </FormLayout>
      <ConfirmSheet {...guard.sheetProps} />
    </>
  );
}
