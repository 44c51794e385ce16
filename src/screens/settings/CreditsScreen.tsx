import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import brandenburgGate from '../../../assets/photos/berlin-brandenburg-gate.jpg';
import hawaMahal from '../../../assets/photos/jaipur-hawa-mahal.jpg';
import eiffelTower from '../../../assets/photos/paris-eiffel-tower.jpg';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { showErrorToast } from '../../components/toast';
import { useServices } from '../../services/ServicesContext';
import { radii, sizes } from '../../theme';
import { SettingsSection } from './SettingsSection';

const FONT_LICENCE_URL = 'https://openfontlicense.org';

const MAP_CREDITS = [
  { name: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'naturalEarth', url: 'https://www.naturalearthdata.com' },
  { name: 'geoNames', url: 'https://www.geonames.org' },
  { name: 'mapLibre', url: 'https://maplibre.org' },
] as const;

const FONT_CREDITS = [
  { name: 'bricolage', url: FONT_LICENCE_URL },
  { name: 'jetBrainsMono', url: FONT_LICENCE_URL },
  { name: 'notoSans', url: FONT_LICENCE_URL },
] as const;

const PHOTO_CREDITS = [
  { name: 'brandenburgGate', source: brandenburgGate, author: 'Evans1551' },
  { name: 'hawaMahal', source: hawaMahal, author: 'Janwiki' },
  { name: 'eiffelTower', source: eiffelTower, author: 'Tognopop' },
] as const;

type LinkedCredit = (typeof MAP_CREDITS | typeof FONT_CREDITS)[number];

export function CreditsScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen>
      <ScreenHeader title={t('credits.title')} caption={t('credits.caption')} />
      <ScreenScrollView>
        <SettingsSection title={t('credits.maps')}>
          {MAP_CREDITS.map((credit) => (
            <CreditLink key={credit.name} {...credit} />
          ))}
        </SettingsSection>
        <SettingsSection title={t('credits.fonts')}>
          {FONT_CREDITS.map((credit) => (
            <CreditLink key={credit.name} {...credit} />
          ))}
        </SettingsSection>
        <SettingsSection title={t('credits.photos')}>
          {PHOTO_CREDITS.map(({ name, source, author }) => (
            <ListRow
              key={name}
              title={t(`credits.${name}`)}
              description={t('credits.photoAuthor', { author })}
              leading={<Image aria-hidden source={source} style={styles.photo} />}
            />
          ))}
        </SettingsSection>
      </ScreenScrollView>
    </Screen>
  );
}

function CreditLink({ name, url }: LinkedCredit) {
  const { t } = useTranslation('settings');
  const { linking } = useServices();
  return (
    <ListRow
      role="link"
      title={t(`credits.${name}.title`)}
      description={t(`credits.${name}.description`)}
      trailing={<Icon icon={ArrowUpRight} color="textSecondary" />}
      onPress={() => linking.openUrl(url).catch(showErrorToast)}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: sizes.control, height: sizes.control, borderRadius: radii.sm },
});
