import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Light status bar icons while this screen is focused, for the camera and full-bleed photos. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}
