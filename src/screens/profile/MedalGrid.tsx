import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { MedalCode, ProfileMedal } from '../../api/generated';
import { Card } from '../../components/Card';
import { Medal } from '../../components/Medal';
import { PressableScale } from '../../components/PressableScale';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useItemDisclosure } from '../../hooks/useItemDisclosure';
import { createStyles, radii } from '../../theme';
import { describeMedalStatus } from './describeMedalStatus';
import { MedalSheet } from './MedalSheet';

/** Three medal names need this width at the default text size. */
const MIN_THREE_COLUMN_WIDTH = 300;
const MAX_FONT_SCALE = 1.4;
const SKELETON_CELL_COUNT = 6;

function MedalCell({ medal, onPress }: { medal: ProfileMedal; onPress(): void }) {
  const { t } = useTranslation(['profile', 'common']);
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const { code, isAwarded, progress, target } = medal;
  const name = t(`common:medals.${code}.name`);
  return (
    <PressableScale
      aria-label={`${name}, ${describeMedalStatus(medal)}`}
      onPress={onPress}
      style={[styles.cell, width / fontScale < MIN_THREE_COLUMN_WIDTH && styles.wideCell]}
    >
      <Medal code={code} isLocked={!isAwarded} />
      <Text
        variant="label"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.name}
      >
        {name}
      </Text>
      {!isAwarded && progress !== null && (
        <Text variant="caption">{t('medals.shortProgress', { progress, target })}</Text>
      )}
    </PressableScale>
  );
}

export function MedalGrid({ medals }: { medals: ProfileMedal[] }) {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const sheet = useItemDisclosure<MedalCode>();
  const selectedMedal = medals.find(({ code }) => code === sheet.item);
  const awardedCount = medals.filter(({ isAwarded }) => isAwarded).length;

  return (
    <>
      <SectionHeader
        title={t('medals.title')}
        detail={t('medals.count', { awardedCount, totalCount: medals.length })}
        style={styles.header}
      />
      <Card isFlush style={styles.grid}>
        {medals.map((medal) => (
          <MedalCell key={medal.code} medal={medal} onPress={() => sheet.open(medal.code)} />
        ))}
      </Card>
      {selectedMedal && (
        <MedalSheet medal={selectedMedal} isOpen={sheet.isOpen} onClose={sheet.close} />
      )}
    </>
  );
}

export function MedalGridSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      <Skeleton width={120} height={22} style={styles.header} />
      <Card isFlush style={styles.grid}>
        {Array.from({ length: SKELETON_CELL_COUNT }, (_, index) => (
          <View key={index} style={styles.cell}>
            <Skeleton width={56} height={56} radius={radii.pill} />
            <Skeleton width="60%" height={14} style={styles.name} />
          </View>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { marginTop: spacing.xs },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    paddingVertical: spacing.sm,
  },
  cell: { width: '33.33%', alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  wideCell: { width: '50%' },
  name: { marginTop: 2 },
}));
