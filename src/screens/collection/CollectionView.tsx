import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import ImageIcon from 'lucide-react-native/icons/image';
import Images from 'lucide-react-native/icons/images';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { useDeleteCollection } from '../../api/collections';
import type { CollectionDetail } from '../../api/generated';
import { useMe } from '../../api/me';
import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DeletionSheet } from '../../components/DeletionSheet';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { createStyles } from '../../theme';
import { ReportSheet } from '../moderation/ReportSheet';
import { CollectionHeading } from './CollectionHeading';
import { Mosaic } from './Mosaic';
import { useCollectionSharing } from './useCollectionSharing';

interface CollectionViewProps {
  collection: CollectionDetail;
  refetch(): Promise<unknown>;
}

export function CollectionView({ collection, refetch }: CollectionViewProps) {
  const { t } = useTranslation(['collection', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const bottomClearance = useBottomClearance();
  const refreshControl = useRefreshControl(refetch);
  const menu = useDisclosure();
  const deleteSheet = useDisclosure();
  const reportSheet = useDisclosure();
  const deletion = useDeleteCollection(collection);
  const { shareCollection, makePrivate, publishSheetProps } = useCollectionSharing(collection);
  const { id, title, items } = collection;
  const isOwner = useMe().id === collection.owner.id;
  const isPublic = collection.visibility === 'public';
  const canShare = collection.status === 'visible' && items.length > 0 && (isPublic || isOwner);

  function openEditor() {
    navigation.navigate('CollectionEditor', { collectionId: id });
  }

  return (
    <>
      <ScreenHeader
        trailing={
          <>
            {isOwner && <IconButton icon={Pencil} label={t('detail.edit')} onPress={openEditor} />}
            <IconButton icon={Ellipsis} label={t('common:actions.more')} onPress={menu.open} />
          </>
        }
      />
      <Mosaic
        items={items}
        bottomPadding={canShare ? 0 : bottomClearance}
        refreshControl={refreshControl}
        ListHeaderComponent={<CollectionHeading collection={collection} isOwner={isOwner} />}
        ListEmptyComponent={
          <EmptyState
            icon={Images}
            title={t('detail.emptyTitle')}
            message={isOwner ? t('detail.emptyMessage') : undefined}
            action={
              isOwner
                ? { label: t('detail.emptyAction'), icon: Plus, onPress: openEditor }
                : undefined
            }
            style={styles.emptyState}
          />
        }
      />
      {canShare && (
        <ScreenFooter isRow>
          <Button
            label={t('share.copyLink')}
            icon={Link}
            variant="outline"
            onPress={() => shareCollection('clipboard')}
            style={styles.copyButton}
          />
          <Button
            label={t('common:actions.share')}
            icon={Share2}
            onPress={() => shareCollection('link')}
            style={styles.shareButton}
          />
        </ScreenFooter>
      )}
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={title}
        actions={[
          canShare && {
            label: t('share.poster'),
            description: t('share.posterDescription'),
            icon: ImageIcon,
            onPress: () => shareCollection('poster'),
          },
          isOwner &&
            isPublic && {
              label: t('share.unpublish'),
              description: t('share.unpublishDescription'),
              icon: Lock,
              onPress: makePrivate,
            },
          isOwner && {
            label: t('delete.action'),
            icon: Trash2,
            isDestructive: true,
            onPress: deleteSheet.open,
          },
          !isOwner && { label: t('report'), icon: Flag, onPress: reportSheet.open },
        ]}
      />
      <ReportSheet
        targetType="collection"
        targetId={id}
        isOpen={reportSheet.isOpen}
        onClose={reportSheet.close}
      />
      <ConfirmSheet {...publishSheetProps} />
      <DeletionSheet
        isOpen={deleteSheet.isOpen}
        onClose={deleteSheet.close}
        mutation={deletion}
        title={t('delete.title')}
        message={t('delete.message', { title })}
        successMessage={t('delete.done')}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  emptyState: { paddingTop: spacing.xxl },
  copyButton: { flexGrow: 1 },
  shareButton: { flexGrow: 4 },
}));
