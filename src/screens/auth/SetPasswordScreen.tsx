import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/ApiError';
import { getErrorMessage } from '../../api/errorMessages';
import { invalidateMe, useMe, useSetPassword } from '../../api/me';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FormLayout } from '../../components/FormLayout';
import { FormTextField } from '../../components/FormTextField';
import { RequestErrorBanner } from '../../components/RequestErrorBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { RootScreenProps } from '../../navigation/types';
import { createPasswordSchema, PASSWORD_LIMITS } from './authSchemas';

export function SetPasswordScreen({ navigation, route }: RootScreenProps<'SetPassword'>) {
  const { t } = useTranslation(['auth', 'common']);
  const { email, hasPassword, requiresCurrentPassword } = useMe();
  const update = useSetPassword();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(createPasswordSchema(requiresCurrentPassword)),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const guard = useDiscardGuard(formState.isDirty);
  const isRecovery = route.params?.isRecovery ?? false;

  const savePassword = handleSubmit(({ currentPassword, newPassword }) => {
    if (update.isPending) {
      return;
    }
    update.mutate(
      { currentPassword: currentPassword || undefined, newPassword },
      {
        onSuccess: () => {
          showToast({ message: t('setPassword.saved') });
          guard.allowLeaving();
          navigation.goBack();
        },
        onError: (error) => {
          if (hasErrorCode(error, 'wrong_password')) {
            setError('currentPassword', { message: getErrorMessage(error) });
            // The exemption after a magic link can end while this screen is open.
            invalidateMe();
          }
        },
      },
    );
  });

  return (
    <Screen>
      <ScreenHeader
        title={t(hasPassword ? 'setPassword.changeTitle' : 'setPassword.setTitle')}
        backButton={isRecovery ? 'close' : 'back'}
      />
      <FormLayout
        footer={
          <>
            {!hasErrorCode(update.error, 'wrong_password') && (
              <RequestErrorBanner error={update.error} onRetry={savePassword} />
            )}
            <Button
              label={t('setPassword.submit')}
              isLoading={update.isPending}
              onPress={savePassword}
            />
            {isRecovery && (
              <Button
                label={t('common:actions.notNow')}
                variant="text"
                onPress={navigation.goBack}
              />
            )}
          </>
        }
      >
        <Text color="textSecondary">
          {isRecovery && !hasPassword
            ? t('setPassword.clearedMessage')
            : t('setPassword.message', { email })}
        </Text>
        {requiresCurrentPassword && (
          <FormTextField
            control={control}
            name="currentPassword"
            label={t('setPassword.currentPassword')}
            hint={t('setPassword.currentPasswordHint')}
            isPassword
            autoComplete="current-password"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('newPassword')}
          />
        )}
        <FormTextField
          control={control}
          name="newPassword"
          label={t('setPassword.newPassword')}
          hint={t('newPasswordHint', PASSWORD_LIMITS)}
          isPassword
          autoComplete="new-password"
          enterKeyHint="done"
          onSubmitEditing={() => savePassword()}
        />
      </FormLayout>
      <ConfirmSheet {...guard.sheetProps} />
    </Screen>
  );
}
