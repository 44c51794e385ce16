import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '../../components/Button';
import { FormLayout } from '../../components/FormLayout';
import { FormTextField } from '../../components/FormTextField';
import { Headline } from '../../components/Headline';
import { RequestErrorBanner } from '../../components/RequestErrorBanner';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { createStyles, useTheme } from '../../theme';
import { PASSWORD_LIMITS } from './authSchemas';
import { MagicLinkSent } from './MagicLinkSent';
import { SignInHero } from './SignInHero';
import { useMagicLinkSignIn } from './useMagicLink';
import { useSignInForm } from './useSignInForm';

function RedemptionProgress() {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.progress}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Headline>{t('magicLink.redeeming')}</Headline>
    </View>
  );
}

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const signIn = useSignInForm();
  const redemption = useMagicLinkSignIn();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { form, mode } = signIn;

  if (redemption.isPending) {
    return (
      <Screen>
        <RedemptionProgress />
      </Screen>
    );
  }

  const redemptionErrorBanner = redemption.isError && (
    <RequestErrorBanner
      error={redemption.error}
      onRetry={() => redemption.mutate(redemption.variables)}
    />
  );

  if (signIn.sentEmail) {
    return (
      <Screen>
        <MagicLinkSent
          email={signIn.sentEmail}
          errorBanner={redemptionErrorBanner}
          onResend={redemption.reset}
          onBack={signIn.clearSentEmail}
        />
      </Screen>
    );
  }

  function submitCredentials() {
    redemption.reset();
    signIn.submitCredentials();
  }

  function requestLink() {
    redemption.reset();
    signIn.requestLink();
  }

  return (
    <Screen>
      <FormLayout
        footer={
          <>
            {redemptionErrorBanner || (
              <RequestErrorBanner error={signIn.requestError} onRetry={signIn.retryRequest} />
            )}
            <Button
              label={t(mode)}
              isLoading={signIn.isAuthenticating}
              onPress={submitCredentials}
            />
            <Button
              label={t('magicLink.request')}
              icon={Mail}
              variant={isKeyboardVisible ? 'text' : 'outline'}
              size={isKeyboardVisible ? 'small' : 'regular'}
              isLoading={signIn.isRequestingLink}
              onPress={requestLink}
            />
          </>
        }
      >
        <SignInHero />
        <SegmentedControl
          options={[
            { value: 'signIn', label: t('signIn') },
            { value: 'signUp', label: t('signUp') },
          ]}
          value={mode}
          onChange={signIn.changeMode}
        />
        <FormTextField
          control={form.control}
          name="email"
          label={t('email')}
          placeholder={t('emailPlaceholder')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          textContentType="username"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          control={form.control}
          name="password"
          label={t('password')}
          hint={mode === 'signUp' ? t('newPasswordHint', PASSWORD_LIMITS) : undefined}
          isPassword
          autoComplete={mode === 'signUp' ? 'new-password' : 'current-password'}
          enterKeyHint="go"
          onSubmitEditing={submitCredentials}
        />
      </FormLayout>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  progress: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
}));
