import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions, View } from 'react-native';

import brandenburgGate from '../../../assets/photos/berlin-brandenburg-gate.jpg';
import hawaMahal from '../../../assets/photos/jaipur-hawa-mahal.jpg';
import eiffelTower from '../../../assets/photos/paris-eiffel-tower.jpg';
import { Headline } from '../../components/Headline';
import { PhotoFan } from '../../components/PhotoFan';
import { PointsBadge } from '../../components/PointsBadge';
import { Text } from '../../components/Text';
import { FIRST_MATCH_POINTS } from '../../lib/points';
import { createStyles } from '../../theme';

const PHOTOS = [eiffelTower, brandenburgGate, hawaMahal];
const MAX_FAN_HEIGHT = 184;
const MIN_FAN_HEIGHT = 80;
/** What the rest of the screen needs. The fan takes the remainder, so the form needs no scrolling. */
const RESERVED_HEIGHT = 580;

export function SignInHero() {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { width, height, fontScale } = useWindowDimensions();
  const fanHeight = Math.min(height - RESERVED_HEIGHT * fontScale, width * 0.47, MAX_FAN_HEIGHT);
  return (
    <View style={styles.hero}>
      {fanHeight >= MIN_FAN_HEIGHT && (
        <View aria-hidden style={styles.fan}>
          <PhotoFan
            height={fanHeight}
            photos={PHOTOS.map((source) => (
              <Image source={source} style={styles.photo} />
            ))}
          />
          <PointsBadge points={FIRST_MATCH_POINTS} isSigned style={styles.badge} />
        </View>
      )}
      <Headline variant="hero">{t('wordmark')}</Headline>
      <Text color="textSecondary">{t('tagline')}</Text>
    </View>
  );
}

const useStyles = createStyles(({ shadows, spacing }) => ({
  hero: { gap: 2 },
  fan: { alignSelf: 'center', marginTop: spacing.sm, marginBottom: spacing.xl },
  photo: { width: '100%', height: '100%' },
  badge: {
    position: 'absolute',
    right: '23%',
    bottom: -spacing.sm,
    boxShadow: shadows.control,
    transform: [{ rotate: '6deg' }],
  },
}));
