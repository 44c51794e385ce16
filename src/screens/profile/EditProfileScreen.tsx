import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/toast';
import type { RootScreenProps } from '../../navigation/types';
import { ProfileForm } from '../auth/ProfileForm';

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>) {
  const { t } = useTranslation(['profile', 'common']);
  return (
    <Screen>
      <ScreenHeader title={t('edit')} backButton="close" />
      <ProfileForm
        submitLabel={t('common:actions.save')}
        onSaved={() => {
          showToast({ message: t('saved') });
          navigation.goBack();
        }}
      />
    </Screen>
  );
}
