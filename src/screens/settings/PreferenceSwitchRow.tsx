import type { ListRowProps } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { showErrorToast } from '../../components/toast';
import {
  type Preferences,
  usePreference,
  useUpdatePreferences,
} from '../../preferences/preferencesStore';

interface PreferenceSwitchRowProps extends Pick<ListRowProps, 'title' | 'description' | 'icon'> {
  name: Extract<keyof Preferences, `is${string}`>;
}

/** A switch for a setting that is stored on the device. */
export function PreferenceSwitchRow({ name, ...rowProps }: PreferenceSwitchRowProps) {
  const value = usePreference(name);
  const updatePreferences = useUpdatePreferences();
  return (
    <SwitchRow
      {...rowProps}
      value={value}
      onChange={(isOn) => updatePreferences({ [name]: isOn }).catch(showErrorToast)}
    />
  );
}
