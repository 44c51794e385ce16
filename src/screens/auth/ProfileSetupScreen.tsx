import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../api/auth';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { ProfileForm } from './ProfileForm';

export function ProfileSetupScreen() {
  const { t } = useTranslation('auth');
  const signOut = useSignOut();
  return (
    <Screen>
      <ScreenHeader
        title={t('profile.title')}
        backButton="none"
        trailing={
          <Button
            label={t('profile.signOut')}
            variant="outline"
            size="small"
            onPress={signOut.mutate}
          />
        }
      />
      <ProfileForm
        submitLabel={t('profile.submit')}
        introduction={<Text color="textSecondary">{t('profile.message')}</Text>}
      />
    </Screen>
  );
}
