import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../api/auth';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePendingUploadCount } from '../../offline/uploads/uploadStore';

export function SignOutRow() {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const confirmation = useDisclosure();
  const signOut = useSignOut();
  const pendingCount = usePendingUploadCount();

  function openUploads() {
    confirmation.close();
    navigation.navigate('Uploads');
  }

  return (
    <>
      <ListRow icon={LogOut} title={t('signOut.action')} onPress={confirmation.open} />
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        onConfirm={() => signOut.mutate()}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        isLoading={signOut.isPending}
        error={signOut.error}
      >
        {pendingCount > 0 && (
          <Banner
            tone="reward"
            icon={CloudUpload}
            message={t('signOut.pending', { count: pendingCount })}
            action={{ label: t('common:actions.view'), onPress: openUploads }}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
