import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OwnAdventureSummary, OwnStop } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { PointsBadge } from '../../../components/PointsBadge';
import { Text } from '../../../components/Text';
import { useFormatDistance } from '../../../hooks/useFormatDistance';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useDistanceTo } from '../../../hooks/useLocation';
import { formatRecentDate } from '../../../lib/dates';
import { joinCaption } from '../../../lib/format';
import { usePendingMatches } from '../../../offline/uploads/uploadStore';
import { createStyles } from '../../../theme';
import { MatchProgressBar, MatchRatio } from '../MatchProgress';
import { PhotoStrip } from '../PhotoStrip';
import { StopThumbnail } from '../StopThumbnail';
import { selectPreviewStops } from './previewStops';

interface AdventureCardProps {
  adventure: OwnAdventureSummary;
}

export const AdventureCard = memo(function AdventureCardView({ adventure }: AdventureCardProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const openAdventure = () => navigation.navigate('AdventureDetail', { adventureId: adventure.id });
  const title = (
    <Text variant="heading" numberOfLines={isLargeText ? 4 : 2} style={styles.fill}>
      {adventure.title}
    </Text>
  );

  if (adventure.status === 'active') {
    return (
      <Card onPress={openAdventure} style={styles.activeCard}>
        <PhotoStrip
          items={selectPreviewStops(adventure)}
          renderPhoto={(stop, style) => <StopThumbnail stop={stop} size="card" style={style} />}
        />
        <View style={styles.row}>
          <View style={styles.texts}>
            <View style={styles.row}>{title}</View>
            <CardCaption adventure={adventure} />
          </View>
          <MatchRatio {...adventure} />
        </View>
        <MatchProgressBar {...adventure} />
      </Card>
    );
  }
  const points = adventure.status === 'completed' ? adventure.completionPoints : null;
  return (
    <Card onPress={openAdventure} style={styles.compactCard}>
      <StopThumbnail stop={adventure.previewStops[0]} style={styles.thumbnail} />
      <View style={styles.texts}>
        <View style={styles.row}>
          {title}
          {points ? (
            <PointsBadge points={points} isSigned size="small" />
          ) : (
            <MatchRatio {...adventure} variant="bodyStrong" color="textSecondary" />
          )}
        </View>
        <CardCaption adventure={adventure} />
        <MatchProgressBar {...adventure} style={styles.compactProgress} />
      </View>
    </Card>
  );
});

function CardCaption({ adventure }: AdventureCardProps) {
  const { t } = useTranslation('adventure');
  const formatDistance = useFormatDistance();
  const pendingMatches = usePendingMatches();
  const { status, nextStop, completedAt, stopCount, routeLengthM } = adventure;
  if (status === 'active' && nextStop && !pendingMatches.has(nextStop.framieId)) {
    return <NextStopCaption stop={nextStop} />;
  }
  return (
    <Text variant="caption">
      {status === 'completed' && completedAt
        ? t('list.completedOn', { date: formatRecentDate(completedAt) })
        : joinCaption(
            t('stopCount', { count: stopCount }),
            stopCount > 1 && formatDistance(routeLengthM),
          )}
    </Text>
  );
}

function NextStopCaption({ stop }: { stop: OwnStop }) {
  const { t } = useTranslation('adventure');
  const formatDistance = useFormatDistance();
  const isLargeText = useIsLargeText();
  const distanceM = useDistanceTo(stop);
  return (
    <Text variant="caption" numberOfLines={isLargeText ? 4 : 2}>
      {joinCaption(
        t('list.nextStop', { title: stop.title }),
        distanceM !== null && formatDistance(distanceM),
      )}
    </Text>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  activeCard: { gap: spacing.md },
  compactCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: 3 },
  fill: { flex: 1 },
  thumbnail: { width: 64, height: 64 },
  compactProgress: { marginTop: 5 },
}));
