import { useNavigation } from '@react-navigation/native';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RankingEntry } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { Skeleton, SkeletonGroup, SkeletonRows } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { createStyles, radii } from '../../theme';
import { describeEntry, type RankingEntryProps } from './describeEntry';

/** Entry indexes from left to right: the leader stands in the middle. */
const COLUMN_INDEXES = [1, 0, 2];

const AVATAR_SIZE = 52;
const LEADER_AVATAR_SIZE = 62;
const MAX_FONT_SCALE = 1.3;

/** Depends on the rank and not on the column, so that tied users stand equally high. */
function getStepHeight(rank: number): number {
  return [70, 50][rank - 1] ?? 38;
}

function Step({ rank, isGold = false }: { rank: number; isGold?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.step, isGold && styles.goldStep, { minHeight: getStepHeight(rank) }]}>
      <Text variant="headline" color={isGold ? 'rewardText' : 'textSecondary'}>
        {rank}
      </Text>
    </View>
  );
}

function OccupiedColumn({ entry, isViewer }: RankingEntryProps) {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const navigation = useNavigation();
  const { name, label } = describeEntry({ entry, isViewer });
  const isLeader = entry.rank === 1;
  return (
    <PressableScale
      aria-label={label}
      onPress={() => navigation.navigate('UserProfile', { userId: entry.user.id })}
      style={styles.column}
    >
      <View style={[styles.ring, isViewer && styles.viewerRing, isLeader && styles.leaderRing]}>
        <Avatar user={entry.user} size={isLeader ? LEADER_AVATAR_SIZE : AVATAR_SIZE} />
      </View>
      <Text
        variant="bodyStrong"
        color={isViewer ? 'primaryText' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.name}
      >
        {name}
      </Text>
      <Text variant="caption" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t('rankings.shortPoints', { count: entry.points })}
      </Text>
      <Step rank={entry.rank} isGold={isLeader} />
    </PressableScale>
  );
}

function VacantColumn({ rank }: { rank: number }) {
  const { t } = useTranslation('search');
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.column}>
      <View style={styles.vacantAvatar}>
        <Icon icon={User} color="textSecondary" />
      </View>
      <Text variant="caption" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t('rankings.vacant')}
      </Text>
      <Step rank={rank} />
    </View>
  );
}

interface PodiumProps {
  /** One to three entries, best first. */
  entries: RankingEntry[];
  viewerId: string;
}

/** The top of the rankings card. The rows continue it. */
export function Podium({ entries, viewerId }: PodiumProps) {
  const styles = useStyles();
  return (
    <View style={[styles.columns, styles.podium]}>
      {COLUMN_INDEXES.map((index) => {
        const entry = entries[index];
        return entry ? (
          <OccupiedColumn key={index} entry={entry} isViewer={entry.user.id === viewerId} />
        ) : (
          <VacantColumn key={index} rank={index + 1} />
        );
      })}
    </View>
  );
}

export function RankingsSkeleton() {
  const styles = useStyles();
  return (
    <Card style={styles.skeleton}>
      <SkeletonGroup style={styles.columns}>
        {COLUMN_INDEXES.map((index) => (
          <View key={index} style={[styles.column, styles.skeletonColumn]}>
            <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.pill} />
            <Skeleton width="70%" />
            <Skeleton width="100%" height={getStepHeight(index + 1)} />
          </View>
        ))}
      </SkeletonGroup>
      <SkeletonRows leading="avatar" rowCount={4} />
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  podium: {
    paddingHorizontal: 14,
    paddingTop: 14,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  column: { flex: 1, alignItems: 'center' },
  ring: { borderWidth: 3, borderColor: colors.transparent, borderRadius: radii.pill },
  viewerRing: { borderColor: colors.primary },
  leaderRing: { borderColor: colors.reward },
  name: { maxWidth: '100%', marginTop: 2 },
  vacantAvatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.pill,
  },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.sm,
    borderTopLeftRadius: radii.md,
    borderTopRightRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  goldStep: { backgroundColor: colors.rewardSoft },
  skeleton: { gap: spacing.lg },
  skeletonColumn: { gap: spacing.sm },
}));
