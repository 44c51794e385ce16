import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MedalCode } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Medal } from '../../../components/Medal';
import { PointsBadge } from '../../../components/PointsBadge';
import { Text } from '../../../components/Text';
import { formatSignedNumber } from '../../../lib/format';
import { createStyles } from '../../../theme';
import type { PointLine } from './completionSummary';

export function PointsCard({ lines }: { lines: PointLine[] }) {
  const { t } = useTranslation('adventure');
  const styles = useStyles();
  const totalPoints = lines.reduce((sum, { points }) => sum + points, 0);
  return (
    <Card style={styles.pointsCard}>
      {lines.map(({ id, label, points, note }) => (
        <View key={id} accessible role="group" style={styles.line}>
          <View style={styles.row}>
            <Text color="textSecondary" style={styles.fill}>
              {label}
            </Text>
            <Text variant="bodyStrong">{formatSignedNumber(points)}</Text>
          </View>
          {note !== undefined && (
            <Text variant="small" color="rewardText">
              {note}
            </Text>
          )}
        </View>
      ))}
      <Divider />
      <View style={styles.row}>
        <Text variant="heading" style={styles.fill}>
          {t('completion.total')}
        </Text>
        <PointsBadge points={totalPoints} isSigned />
      </View>
    </Card>
  );
}

export function NewMedalCard({ code }: { code: MedalCode }) {
  const { t } = useTranslation(['adventure', 'common']);
  const styles = useStyles();
  return (
    <Card style={[styles.row, styles.medalCard]}>
      <Medal code={code} size={44} />
      <View accessible style={styles.fill}>
        <Text variant="caption" color="rewardText">
          {t('completion.newMedal')}
        </Text>
        <Text variant="bodyStrong">{t(`common:medals.${code}.name`)}</Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  pointsCard: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  medalCard: { paddingVertical: 10 },
  line: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
}));
