import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ModerationItem, ReasonCount } from '../../api/generated';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { formatRecentDate } from '../../lib/dates';
import { formatHandle, joinCaption } from '../../lib/format';
import { createStyles, radii, sizes } from '../../theme';
import { DecisionButtons } from './DecisionButtons';
import { isReasonCode } from './reportForm';
import { PHOTO_HEIGHT, TargetPhotos } from './TargetPhotos';

interface ModerationCardProps {
  item: ModerationItem;
  isHidden: boolean;
}

export function ModerationCard({ item, isHidden }: ModerationCardProps) {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const navigation = useNavigation();
  const { targetType, targetId, preview, reasons, listedAt } = item;
  // A hidden framie's own screen opens for its creator only.
  const canOpen = targetType === 'collection' || !isHidden;

  function openTarget() {
    if (targetType === 'framie') {
      navigation.navigate('FramieDetail', { framieId: targetId });
    } else {
      navigation.navigate('CollectionDetail', { collectionId: targetId });
    }
  }

  return (
    <Card isFlush>
      <TargetPhotos item={item} isHidden={isHidden} />
      <View style={styles.body}>
        <ListRow
          title={preview.title}
          caption={joinCaption(
            t(`card.${targetType}`),
            preview.owner && formatHandle(preview.owner),
            preview.placeLabel,
          )}
          description={preview.description}
          hasChevron={canOpen}
          onPress={canOpen ? openTarget : undefined}
        />
        <View style={styles.reasons}>
          <Text variant="caption">
            {t(isHidden ? 'card.hiddenAt' : 'card.reportedAt', {
              date: formatRecentDate(listedAt),
            })}
          </Text>
          {reasons.map((reason) => (
            <ReasonRow key={reason.reason} {...reason} />
          ))}
        </View>
        <DecisionButtons item={item} isHidden={isHidden} />
      </View>
    </Card>
  );
}

function ReasonRow({ reason, reportCount }: ReasonCount) {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const isCode = isReasonCode(reason);
  return (
    <View accessible style={styles.reasonRow}>
      <Text variant={isCode ? 'label' : 'small'} style={styles.reason}>
        {isCode ? t(`reasons.${reason}`) : t('card.quotedReason', { reason })}
      </Text>
      {reportCount > 1 && (
        <Text variant="caption">{t('card.reportCount', { count: reportCount })}</Text>
      )}
    </View>
  );
}

export function ModerationCardSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      {[0, 1].map((index) => (
        <Card key={index} isFlush>
          <Skeleton height={PHOTO_HEIGHT} radius={0} />
          <View style={[styles.body, styles.skeletonBody]}>
            <Skeleton width="60%" />
            <Skeleton width="45%" height={12} />
            <Skeleton height={64} radius={radii.md} />
            <Skeleton height={sizes.touchTarget} radius={radii.pill} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  body: { gap: spacing.sm, padding: 14, paddingTop: spacing.xs },
  skeletonBody: { paddingTop: 14 },
  reasons: {
    gap: 6,
    marginBottom: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
  reasonRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  reason: { flex: 1 },
}));
