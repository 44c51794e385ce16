import Ban from 'lucide-react-native/icons/ban';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Heart from 'lucide-react-native/icons/heart';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../api/me';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { RootScreenProps } from '../../navigation/types';
import { usePendingUploadCount } from '../../offline/uploads/uploadStore';
import { useServices } from '../../services/ServicesContext';
import { DisplaySection } from './DisplaySection';
import { ExportRow } from './ExportRow';
import { NotificationSection } from './NotificationSection';
import { PreferenceSwitchRow } from './PreferenceSwitchRow';
import { SettingsSection } from './SettingsSection';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { t } = useTranslation(['settings', 'auth']);
  const { appVersion } = useServices();
  const me = useMe();
  const isLargeText = useIsLargeText();
  const pendingCount = usePendingUploadCount();
  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ScreenScrollView>
        <SettingsSection>
          <ListRow
            title={me.displayName ?? ''}
            // The zero-width space wraps a long address before its domain, not in mid-word.
            description={me.email.replace('@', '\u200b@')}
            accessibilityHint={t('editProfileHint')}
            leading={!isLargeText && <Avatar user={me} />}
            hasChevron
            onPress={() => navigation.navigate('EditProfile')}
          />
        </SettingsSection>
        {me.role === 'moderator' && (
          <SettingsSection>
            <ListRow
              icon={ShieldCheck}
              title={t('moderation.title')}
              description={t('moderation.description')}
              hasChevron
              onPress={() => navigation.navigate('Moderation')}
            />
          </SettingsSection>
        )}

        <DisplaySection />
        <NotificationSection />

        <SettingsSection title={t('photos.title')}>
          <PreferenceSwitchRow
            name="isWifiOnlyUploads"
            icon={Wifi}
            title={t('photos.wifiOnly')}
            description={t('photos.wifiOnlyDescription')}
          />
          <ListRow
            icon={CloudUpload}
            title={t('photos.uploads')}
            description={t('photos.pendingCount', { count: pendingCount })}
            hasChevron
            onPress={() => navigation.navigate('Uploads')}
          />
        </SettingsSection>

        <SettingsSection title={t('account')}>
          <ListRow
            icon={KeyRound}
            title={t(me.hasPassword ? 'auth:setPassword.changeTitle' : 'auth:setPassword.setTitle')}
            hasChevron
            onPress={() => navigation.navigate('SetPassword')}
          />
          <ListRow
            icon={Ban}
            title={t('blocked.title')}
            hasChevron
            onPress={() => navigation.navigate('BlockedUsers')}
          />
          <ExportRow />
        </SettingsSection>
        <SettingsSection>
          <ListRow
            icon={Heart}
            title={t('credits.title')}
            hasChevron
            onPress={() => navigation.navigate('Credits')}
          />
        </SettingsSection>
        <SettingsSection>
          <SignOutRow />
          <ListRow
            icon={Trash}
            title={t('deletion.title')}
            isDestructive
            hasChevron
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </SettingsSection>

        <Text variant="caption" align="center">
          {t('version', { version: appVersion })}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
