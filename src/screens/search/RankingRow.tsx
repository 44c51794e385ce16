import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { RankingEntry } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { PressableScale } from '../../components/PressableScale';
import { Text } from '../../components/Text';
import { formatNumber } from '../../lib/format';
import { createStyles } from '../../theme';
import { describeEntry, type RankingEntryProps } from './describeEntry';
import { isRanked } from './rankingRules';

/** Holds three digits at the default text size. A longer rank widens its column. */
const RANK_MIN_WIDTH = 26;

/** Below this width at the default text size, the numbers need the avatar's room. */
const MIN_AVATAR_ROW_WIDTH = 250;

function RowContent({ entry, isViewer, hint }: RankingEntryProps & { hint?: string }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  return (
    <>
      <Text
        variant="label"
        color={isViewer ? 'primaryText' : 'textSecondary'}
        style={{ minWidth: RANK_MIN_WIDTH * fontScale }}
      >
        {isRanked(entry) ? formatNumber(entry.rank) : '–'}
      </Text>
      {width / fontScale >= MIN_AVATAR_ROW_WIDTH && <Avatar user={entry.user} size={38} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {describeEntry({ entry, isViewer }).name}
        </Text>
        {hint !== undefined && (
          <Text variant="caption" maxFontSizeMultiplier={1.3}>
            {hint}
          </Text>
        )}
      </View>
      <Text variant="heading" color={isViewer ? 'primaryText' : 'text'} maxFontSizeMultiplier={1.6}>
        {formatNumber(entry.points)}
      </Text>
    </>
  );
}

export function RankingRow({ entry, isViewer }: RankingEntryProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={isViewer ? styles.highlighted : styles.surface}>
      <PressableScale
        aria-label={describeEntry({ entry, isViewer }).label}
        onPress={() => navigation.navigate('UserProfile', { userId: entry.user.id })}
        style={styles.row}
      >
        <RowContent entry={entry} isViewer={isViewer} />
      </PressableScale>
    </View>
  );
}

export function PinnedViewerRow({ entry }: { entry: RankingEntry }) {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const navigation = useNavigation();
  const { label } = describeEntry({ entry, isViewer: true });
  const hint = isRanked(entry) ? undefined : t('rankings.unrankedHint');
  return (
    <PressableScale
      aria-label={t('rankings.viewerLabel', { entry: label })}
      accessibilityHint={t('rankings.viewerHint')}
      onPress={() => navigation.navigate('PointHistory')}
      style={[styles.row, styles.highlighted, styles.pinned]}
    >
      <RowContent entry={entry} isViewer hint={hint} />
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  surface: { backgroundColor: colors.surface },
  highlighted: { backgroundColor: colors.primarySoft },
  row: {
    minHeight: sizes.control + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
  },
  pinned: {
    paddingHorizontal: 13,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  texts: { flex: 1 },
}));
