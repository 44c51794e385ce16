import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldLabel } from '../../components/FieldLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { showErrorToast } from '../../components/toast';
import { usePreference, useUpdatePreferences } from '../../preferences/preferencesStore';
import { SettingsSection } from './SettingsSection';

const THEMES = ['system', 'light', 'dark'] as const;
const DISTANCE_UNITS = ['metric', 'imperial'] as const;

export function DisplaySection() {
  const { t } = useTranslation('settings');
  const selectedTheme = usePreference('theme');
  const selectedUnits = usePreference('distanceUnits');
  const updatePreferences = useUpdatePreferences();
  return (
    <SettingsSection title={t('display.title')}>
      <View style={styles.field}>
        <FieldLabel label={t('display.theme')} />
        <SegmentedControl
          accessibilityLabel={t('display.theme')}
          options={THEMES.map((value) => ({ value, label: t(`display.${value}`) }))}
          value={selectedTheme}
          onChange={(theme) => updatePreferences({ theme }).catch(showErrorToast)}
        />
      </View>
      <View style={styles.field}>
        <FieldLabel label={t('display.distances')} />
        <SegmentedControl
          accessibilityLabel={t('display.distances')}
          options={DISTANCE_UNITS.map((value) => ({ value, label: t(`display.${value}`) }))}
          value={selectedUnits}
          onChange={(distanceUnits) => updatePreferences({ distanceUnits }).catch(showErrorToast)}
        />
      </View>
    </SettingsSection>
  );
}

const styles = StyleSheet.create({ field: { gap: 6, paddingVertical: 7 } });
