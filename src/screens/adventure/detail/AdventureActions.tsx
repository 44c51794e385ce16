import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import Globe from 'lucide-react-native/icons/globe';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import {
  type AdventureDetail,
  useDeleteAdventure,
  useUpdateAdventure,
} from '../../../api/adventures';
import { getErrorMessage } from '../../../api/errorMessages';
import type { OwnAdventure, PublicAdventure } from '../../../api/generated';
import { ActionSheet } from '../../../components/ActionSheet';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { DeletionSheet } from '../../../components/DeletionSheet';
import { IconButton } from '../../../components/IconButton';
import { InlineError } from '../../../components/InlineError';
import { SwitchRow } from '../../../components/SwitchRow';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useShareableLink } from '../../../hooks/useShareableLink';
import { linkPaths } from '../../../navigation/links';
import { useTheme } from '../../../theme';
import { useCopyToDraft, useExportGpx } from './useAdventureCommands';

/** The header's buttons, and the sheets that they open. */
export function AdventureActions({ adventure }: { adventure: AdventureDetail }) {
  return adventure.view === 'public' ? (
    <VisitorActions adventure={adventure} />
  ) : (
    <OwnerActions adventure={adventure} />
  );
}

function VisitorActions({ adventure }: { adventure: PublicAdventure }) {
  const { t } = useTranslation(['adventure', 'common']);
  const { colors } = useTheme();
  const { shareLink } = useShareableLink(linkPaths.adventure(adventure.id), adventure.title);
  const gpxExport = useExportGpx(adventure);
  return (
    <>
      {gpxExport.isPending && <ActivityIndicator color={colors.primary} />}
      <IconButton icon={FileDown} label={t('menu.exportGpx')} onPress={gpxExport.mutate} />
      <IconButton icon={Share2} label={t('common:actions.share')} onPress={shareLink} />
    </>
  );
}

function OwnerActions({ adventure }: { adventure: OwnAdventure }) {
  const { t } = useTranslation(['adventure', 'common']);
  const { colors } = useTheme();
  const navigation = useNavigation();
  const menu = useDisclosure();
  const publishSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  const update = useUpdateAdventure(adventure.id);
  const deletion = useDeleteAdventure(adventure.id);
  const gpxExport = useExportGpx(adventure);
  const duplication = useCopyToDraft(adventure);
  const { shareLink } = useShareableLink(linkPaths.adventure(adventure.id), adventure.title);
  const visibility = update.isPending ? update.variables.visibility : adventure.visibility;

  const openEditor = () => navigation.navigate('AdventureEditor', { adventureId: adventure.id });

  function openMenu() {
    update.reset();
    menu.open();
  }

  function shareOrAskToPublish() {
    if (adventure.visibility === 'public') {
      shareLink();
    } else {
      update.reset();
      publishSheet.open();
    }
  }

  function publishAndShare() {
    const onSuccess = () => {
      publishSheet.close();
      shareLink();
    };
    update.mutate({ visibility: 'public' }, { onSuccess });
  }

  return (
    <>
      {(gpxExport.isPending || duplication.isPending) && (
        <ActivityIndicator color={colors.primary} />
      )}
      {adventure.status === 'draft' ? (
        <IconButton icon={Pencil} label={t('editor.renameTitle')} onPress={openEditor} />
      ) : (
        <IconButton icon={Share2} label={t('common:actions.share')} onPress={shareOrAskToPublish} />
      )}
      <IconButton icon={Ellipsis} label={t('common:actions.more')} onPress={openMenu} />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={adventure.title}
        actions={[
          { label: t('menu.shareLink'), icon: Share2, onPress: shareOrAskToPublish },
          { label: t('menu.rename'), icon: Pencil, onPress: openEditor },
          {
            label: t('menu.exportGpx'),
            description: t('menu.exportGpxDescription'),
            icon: FileDown,
            isDisabled: adventure.stopCount === 0,
            onPress: gpxExport.mutate,
          },
          {
            label: t('menu.duplicate'),
            description: t('menu.duplicateDescription'),
            icon: Copy,
            onPress: duplication.copyToDraft,
          },
          { label: t('menu.delete'), icon: Trash2, isDestructive: true, onPress: deleteSheet.open },
        ]}
      >
        <SwitchRow
          title={t('menu.isPublic')}
          description={t('menu.isPublicDescription')}
          icon={Globe}
          value={visibility === 'public'}
          onChange={(isPublic) => update.mutate({ visibility: isPublic ? 'public' : 'private' })}
        />
        <InlineError message={update.error && getErrorMessage(update.error)} />
      </ActionSheet>
      <ConfirmSheet
        isOpen={publishSheet.isOpen}
        onClose={publishSheet.close}
        onConfirm={publishAndShare}
        title={t('publish.title')}
        message={t('publish.message')}
        confirmLabel={t('publish.confirm')}
        isLoading={update.isPending}
        error={update.error}
      />
      <DeletionSheet
        isOpen={deleteSheet.isOpen}
        onClose={deleteSheet.close}
        mutation={deletion}
        title={t('deletion.title', { title: adventure.title })}
        message={t('deletion.message')}
        successMessage={t('deletion.done')}
      />
    </>
  );
}
