import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useDeleteFramie } from '../../../api/framies';
import { ActionSheet } from '../../../components/ActionSheet';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconButton } from '../../../components/IconButton';
import { showToast } from '../../../components/toast';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { linkPaths } from '../../../navigation/links';
import { useServices } from '../../../services/ServicesContext';
import { ReportSheet } from '../../moderation/ReportSheet';
import type { DisplayedFramie } from './useDisplayedFramie';

/** The header's share and menu buttons, with their sheets. */
export function FramieActions({ framie }: { framie: DisplayedFramie }) {
  const { t } = useTranslation(['framie', 'common']);
  const navigation = useNavigation();
  const { apiUrl, clipboard, share } = useServices();
  const menu = useDisclosure();
  const report = useDisclosure();
  const confirmation = useDisclosure();
  const { id, title, isOwner } = framie;
  const deletion = useDeleteFramie(id);
  const url = `${apiUrl}/${linkPaths.framie(id)}`;
  const isShareable = framie.status !== 'hidden';

  function shareLink() {
    share
      .shareLink({ title, url })
      .catch(() => showToast({ kind: 'error', message: t('detail.shareFailed') }));
  }

  function copyLink() {
    clipboard.copyText(url);
    showToast({ message: t('detail.linkCopied') });
  }

  function confirmDeletion() {
    deletion.reset();
    confirmation.open();
  }

  function deleteFramie() {
    deletion.mutate(undefined, {
      onSuccess: () => {
        confirmation.close();
        navigation.goBack();
        showToast({ message: t('deletion.done') });
      },
    });
  }

  return (
    <>
      {isShareable && (
        <IconButton icon={Share2} label={t('common:actions.share')} onPress={shareLink} />
      )}
      <IconButton icon={Ellipsis} label={t('common:actions.more')} onPress={menu.open} />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={title}
        actions={[
          isShareable && { label: t('detail.copyLink'), icon: Link, onPress: copyLink },
          isOwner === true && {
            label: t('detail.edit'),
            icon: Pencil,
            onPress: () => navigation.navigate('FramieEditor', { framieId: id }),
          },
          isOwner === true && {
            label: t('detail.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: confirmDeletion,
          },
          isOwner === false && { label: t('detail.report'), icon: Flag, onPress: report.open },
        ]}
      />
      <ReportSheet
        targetType="framie"
        targetId={id}
        isOpen={report.isOpen}
        onClose={report.close}
      />
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        onConfirm={deleteFramie}
        title={t('deletion.title', { title })}
        message={t('deletion.message')}
        confirmLabel={t('detail.delete')}
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error}
      />
    </>
  );
}
