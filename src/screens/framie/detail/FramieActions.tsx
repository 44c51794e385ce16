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
import { DeletionSheet } from '../../../components/DeletionSheet';
import { IconButton } from '../../../components/IconButton';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useShareableLink } from '../../../hooks/useShareableLink';
import { linkPaths } from '../../../navigation/links';
import { ReportSheet } from '../../moderation/ReportSheet';
import type { DisplayedFramie } from './useDisplayedFramie';

/** The header's share and menu buttons, with their sheets. */
export function FramieActions({ framie }: { framie: DisplayedFramie }) {
  const { t } = useTranslation(['framie', 'common']);
  const navigation = useNavigation();
  const menu = useDisclosure();
  const report = useDisclosure();
  const deleteSheet = useDisclosure();
  const { id, title, isOwner } = framie;
  const deletion = useDeleteFramie(id);
  const { shareLink, copyLink } = useShareableLink(
    linkPaths.framie(id),
    title,
    t('detail.shareFailed'),
  );
  const isShareable = framie.status !== 'hidden';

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
            onPress: deleteSheet.open,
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
      <DeletionSheet
        isOpen={deleteSheet.isOpen}
        onClose={deleteSheet.close}
        mutation={deletion}
        title={t('deletion.title', { title })}
        message={t('deletion.message')}
        confirmLabel={t('detail.delete')}
        successMessage={t('deletion.done')}
      />
    </>
  );
}
