import { useIsFocused } from '@react-navigation/native';

import { useIsForeground } from './useIsForeground';

/** True while this screen is focused and the app is in the foreground: when sensors may run. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}
