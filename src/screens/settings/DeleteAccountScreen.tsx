import Camera from 'lucide-react-native/icons/camera';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDeleteAccount } from '../../api/account';
import { useMe } from '../../api/me';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Text } from '../../components/Text';
import { useDisclosure } from '../../hooks/useDisclosure';
import { formatHandle } from '../../lib/format';
import type { RootScreenProps } from '../../navigation/types';
import { usePendingUploadCount } from '../../offline/uploads/uploadStore';
import { spacing } from '../../theme';
import { SettingsSection } from './SettingsSection';
import { useExport } from './useExport';

const CONSEQUENCES = [
  { name: 'profile', icon: User },
  { name: 'photos', icon: Camera },
  { name: 'adventures', icon: Route },
  { name: 'framies', icon: MapPin },
] as const;

export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation(['settings', 'common']);
  const me = useMe();
  const handle = formatHandle(me);
  const pendingCount = usePendingUploadCount();
  const confirmation = useDisclosure();
  const { isExporting, startExport } = useExport();
  const deleteAccount = useDeleteAccount(me.id);

  function openConfirmation() {
    deleteAccount.reset();
    confirmation.open();
  }

  return (
    <Screen>
      <ScreenHeader title={t('deletion.title')} caption={handle} />
      <ScreenScrollView hasFooter>
        <Text color="textSecondary">{t('deletion.message')}</Text>
        {pendingCount > 0 && (
          <Banner
            tone="danger"
            icon={CloudOff}
            message={t('deletion.pending', { count: pendingCount })}
            action={{
              label: t('common:actions.view'),
              onPress: () => navigation.navigate('Uploads'),
            }}
          />
        )}
        <SettingsSection>
          {CONSEQUENCES.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`deletion.${name}.title`)}
              description={t(`deletion.${name}.description`)}
            />
          ))}
        </SettingsSection>
        <Card style={styles.exportCard}>
          <Text role="heading" variant="heading">
            {t('deletion.exportTitle')}
          </Text>
          <Text variant="small" color="textSecondary">
            {t('deletion.exportMessage')}
          </Text>
          <Button
            variant="soft"
            icon={Download}
            label={t(isExporting ? 'export.preparing' : 'export.title')}
            isLoading={isExporting}
            onPress={startExport}
            style={styles.exportButton}
          />
        </Card>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          variant="danger"
          icon={Trash}
          label={t('deletion.action')}
          // Deleting now would cut the download short.
          isDisabled={isExporting}
          onPress={openConfirmation}
        />
      </ScreenFooter>
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        onClose={() => !deleteAccount.isPending && confirmation.close()}
        onConfirm={() => deleteAccount.mutate()}
        isDestructive
        title={t('deletion.confirmTitle', { handle })}
        message={t('deletion.confirmMessage')}
        confirmLabel={t('deletion.confirm')}
        cancelLabel={t('deletion.cancel')}
        isLoading={deleteAccount.isPending}
        error={deleteAccount.error}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  exportCard: { gap: spacing.xs },
  exportButton: { marginTop: spacing.sm },
});
