import { useCallback } from 'react';

import { formatDistance } from '../lib/format';
import { usePreference } from '../preferences/preferencesStore';

/** Returns a formatter for the user's distance units. */
export function useFormatDistance(): (distanceM: number) => string {
  const units = usePreference('distanceUnits');
  return useCallback((distanceM) => formatDistance(distanceM, units), [units]);
}
