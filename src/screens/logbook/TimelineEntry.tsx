import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LogbookEntry } from '../../api/generated';
import { Card } from '../../components/Card';
import { MediaImage, type MediaImageProps } from '../../components/MediaImage';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { formatCaptureDate } from '../../lib/dates';
import { joinCaption } from '../../lib/format';
import type { Upload } from '../../offline/uploads/types';
import { createStyles, radii } from '../../theme';

const PHOTO_HEIGHT = 132;

interface TimelineEntryProps {
  title: string;
  caption: string | null;
  takenAt: string;
  /** Later entries of the same day continue the line without a date. */
  hasDate: boolean;
  photo: Pick<MediaImageProps, 'path' | 'localUri'>;
  accessibilityLabel: string;
  onPress(): void;
  tag?: ReactNode;
}

function TimelineEntry({
  title,
  caption,
  takenAt,
  hasDate,
  photo,
  accessibilityLabel,
  onPress,
  tag,
}: TimelineEntryProps) {
  const styles = useStyles();
  return (
    <View style={styles.entry}>
      <View aria-hidden style={styles.dateColumn}>
        {hasDate && (
          <View style={styles.date}>
            <Text variant="title" maxFontSizeMultiplier={1.2}>
              {formatCaptureDate(takenAt, 'day')}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={1.4}>
              {formatCaptureDate(takenAt, 'weekday')}
            </Text>
          </View>
        )}
        <View style={styles.line} />
      </View>
      <Card isFlush accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.card}>
        <MediaImage {...photo} style={styles.photo} />
        <View style={styles.texts}>
          <Text variant="subheading" numberOfLines={2}>
            {title}
          </Text>
          {Boolean(caption) && (
            <Text variant="caption" numberOfLines={2}>
              {caption}
            </Text>
          )}
        </View>
        <View style={styles.tag}>{tag}</View>
      </Card>
    </View>
  );
}

interface MatchEntryProps {
  match: LogbookEntry;
  isFirstOfDay: boolean;
}

export const MatchEntry = memo(function MatchEntryContent({
  match,
  isFirstOfDay,
}: MatchEntryProps) {
  const navigation = useNavigation();
  const { id, framieTitle, placeLabel, photoPath, takenAt } = match;
  return (
    <TimelineEntry
      title={framieTitle}
      caption={placeLabel}
      takenAt={takenAt}
      hasDate={isFirstOfDay}
      photo={{ path: photoPath }}
      accessibilityLabel={joinCaption(framieTitle, placeLabel, formatCaptureDate(takenAt, 'full'))}
      onPress={() => navigation.navigate('MatchDetail', { matchId: id })}
    />
  );
});

export function UploadEntry({ upload }: { upload: Upload<'match'> }) {
  const { t } = useTranslation('logbook');
  const navigation = useNavigation();
  const { title, localUri, status, payload } = upload;
  const hasFailed = status === 'failed';
  const statusLabel = t(hasFailed ? 'queue.failed' : 'queue.pending');
  const date = formatCaptureDate(payload.takenAt, 'full');
  return (
    <TimelineEntry
      title={title}
      caption={joinCaption(date, formatCaptureDate(payload.takenAt, 'time'))}
      takenAt={payload.takenAt}
      hasDate
      photo={{ localUri }}
      accessibilityLabel={joinCaption(title, statusLabel, date)}
      onPress={() => navigation.navigate('Uploads')}
      tag={
        status !== 'accepted' && (
          <Tag
            label={statusLabel}
            icon={hasFailed ? CircleAlert : Clock}
            tone={hasFailed ? 'danger' : 'reward'}
          />
        )
      }
    />
  );
}

export function TimelineSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={130} height={20} style={styles.skeletonHeading} />
      {[0, 1, 2].map((index) => (
        <View key={index} style={styles.entry}>
          <View style={styles.dateColumn}>
            <Skeleton width={28} height={38} />
          </View>
          <Skeleton height={PHOTO_HEIGHT + 58} radius={radii.card} style={styles.card} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  entry: { flexDirection: 'row', gap: 10, paddingHorizontal: spacing.gutter },
  dateColumn: { width: 36, alignItems: 'center' },
  date: { alignItems: 'center', paddingBottom: 6 },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  card: { flex: 1, marginBottom: spacing.md },
  photo: { height: PHOTO_HEIGHT },
  texts: { gap: 1, paddingHorizontal: 14, paddingVertical: 10 },
  tag: { position: 'absolute', top: 10, left: 10, right: 10 },
  skeleton: { gap: 0 },
  skeletonHeading: { marginHorizontal: spacing.gutter, marginVertical: spacing.md },
}));
