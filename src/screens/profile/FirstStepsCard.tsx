import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Illustration } from '../../components/EmptyState';
import { Headline } from '../../components/Headline';
import { ListRow } from '../../components/ListRow';
import { PointsBadge } from '../../components/PointsBadge';
import { Text } from '../../components/Text';
import {
  FIRST_MATCH_POINTS,
  FRAMIE_CREATION_POINTS,
  MIN_COMPLETION_POINTS,
} from '../../lib/points';
import { createStyles } from '../../theme';

const STEP_POINTS = {
  match: FIRST_MATCH_POINTS,
  create: FRAMIE_CREATION_POINTS,
  complete: MIN_COMPLETION_POINTS,
};

/** Invites an account without points to earn its first. */
export function FirstStepsCard() {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const navigation = useNavigation();

  function renderStep(step: keyof typeof STEP_POINTS, onPress: () => void) {
    return (
      <ListRow
        title={t(`firstSteps.${step}.title`)}
        description={t(`firstSteps.${step}.description`)}
        trailing={<PointsBadge points={STEP_POINTS[step]} isSigned size="small" />}
        hasChevron
        onPress={onPress}
        style={styles.step}
      />
    );
  }

  return (
    <Card isFlush style={styles.card}>
      <Illustration />
      <Headline variant="title" align="center">
        {t('firstSteps.title')}
      </Headline>
      <Text variant="caption" align="center" style={styles.caption}>
        {t('firstSteps.caption')}
      </Text>
      {renderStep('match', () => navigation.navigate('Tabs', { screen: 'Explore' }, { pop: true }))}
      {renderStep('create', () => navigation.navigate('FramieEditor'))}
      {renderStep('complete', () =>
        navigation.navigate('Tabs', { screen: 'Adventures' }, { pop: true }),
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  caption: { marginTop: 2, marginBottom: spacing.md },
  step: { paddingVertical: 2, borderTopWidth: 1, borderColor: colors.border },
}));
