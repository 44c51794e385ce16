import BellOff from 'lucide-react-native/icons/bell-off';
import Camera from 'lucide-react-native/icons/camera';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  type NotificationPreferenceName,
  useNotificationPreferences,
  useUpdateNotificationPreference,
} from '../../api/notifications';
import { Banner } from '../../components/Banner';
import { RequestErrorBanner } from '../../components/RequestErrorBanner';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { SwitchRow } from '../../components/SwitchRow';
import { showErrorToast } from '../../components/toast';
import { usePermission } from '../../hooks/usePermission';
import { radii, spacing } from '../../theme';
import { PreferenceSwitchRow } from './PreferenceSwitchRow';
import { SettingsSection } from './SettingsSection';

const PREFERENCE_NAMES = ['newFollower', 'framieMatched', 'adventureCopied'] as const;
const PREFERENCE_ICONS = { newFollower: UserPlus, framieMatched: Camera, adventureCopied: Copy };

export function NotificationSection() {
  const { t } = useTranslation('settings');
  return (
    <SettingsSection title={t('notifications.title')} notice={<PermissionBanner />}>
      <AccountSwitches />
      <PreferenceSwitchRow
        name="isUploadAcceptedNotificationOn"
        icon={CloudCheck}
        title={t('notifications.uploadAccepted')}
      />
      <PreferenceSwitchRow
        name="isUploadFailedNotificationOn"
        icon={CloudAlert}
        title={t('notifications.uploadFailed')}
      />
    </SettingsSection>
  );
}

function PermissionBanner() {
  const { t } = useTranslation(['settings', 'common']);
  const { status, requestPermission, openSettings } = usePermission('notifications');
  if (status !== 'requestable' && status !== 'blocked') {
    return null;
  }
  const action =
    status === 'blocked'
      ? { label: t('common:actions.openSettings'), onPress: openSettings }
      : { label: t('notifications.allow'), onPress: requestPermission };
  return (
    <Banner tone="reward" icon={BellOff} message={t(`notifications.${status}`)} action={action} />
  );
}

/** The kinds that the server sends. Their switches apply to every device of the account. */
function AccountSwitches() {
  const { t } = useTranslation('settings');
  const { data, error, fetchStatus, refetch } = useNotificationPreferences();
  if (data) {
    return PREFERENCE_NAMES.map((name) => (
      <AccountSwitch key={name} name={name} savedValue={data[name]} />
    ));
  }
  if (fetchStatus === 'paused') {
    const message = t('notifications.offline');
    return <Banner tone="neutral" icon={CloudOff} message={message} style={styles.state} />;
  }
  if (error && fetchStatus === 'idle') {
    return (
      <View style={styles.state}>
        <RequestErrorBanner error={error} onRetry={() => refetch()} />
      </View>
    );
  }
  return (
    <SkeletonGroup style={styles.state}>
      {PREFERENCE_NAMES.map((name) => (
        <View key={name} style={styles.skeletonRow}>
          <Skeleton width={38} height={38} />
          <Skeleton style={styles.skeletonTitle} />
          <Skeleton width={50} height={30} radius={radii.pill} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

interface AccountSwitchProps {
  name: NotificationPreferenceName;
  savedValue: boolean;
}

function AccountSwitch({ name, savedValue }: AccountSwitchProps) {
  const { t } = useTranslation('settings');
  const update = useUpdateNotificationPreference(name, showErrorToast);
  return (
    <SwitchRow
      icon={PREFERENCE_ICONS[name]}
      title={t(`notifications.${name}`)}
      value={update.isPending ? update.variables : savedValue}
      onChange={(isEnabled) => update.mutate(isEnabled)}
    />
  );
}

const styles = StyleSheet.create({
  state: { marginVertical: spacing.sm },
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  skeletonTitle: { flex: 1, marginRight: spacing.xxl },
});
