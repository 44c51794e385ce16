import { useEffect, useState } from 'react';

import { useLocationTracking } from '../../hooks/useLocation';
import { loadViewedArea } from '../../offline/framieCache';
import { readLastSearchedPlace } from '../../preferences/lastSearchedPlace';
import { useServices } from '../../services/ServicesContext';
import type { ExploreHistory } from './cameraRules';

const LOCATION_PROMPTED_KEY = 'hasPromptedForLocation';

/**
 * Prompts for location on the first launch only, and reads the stored history.
 * `history` is null until both have finished, because they decide the map's first view.
 */
export function useExploreStartup() {
  const { database, keyValueStorage, permissions } = useServices();
  const permission = useLocationTracking();
  const { requestPermission } = permission;
  const [history, setHistory] = useState<ExploreHistory | null>(null);

  useEffect(() => {
    async function promptOnFirstLaunch() {
      const canPrompt = (await permissions.checkPermission('location')) === 'requestable';
      if (canPrompt && (await keyValueStorage.getItem(LOCATION_PROMPTED_KEY)) === null) {
        await keyValueStorage.setItem(LOCATION_PROMPTED_KEY, 'true');
        await requestPermission();
      }
    }
    promptOnFirstLaunch()
      .catch((error) => console.warn('The location prompt failed', error))
      .then(() => readLastSearchedPlace(keyValueStorage))
      .then((lastPlace) => setHistory({ lastPlace, lastCamera: loadViewedArea(database) }))
      .catch(() => setHistory({ lastPlace: null, lastCamera: null }));
  }, [database, keyValueStorage, permissions, requestPermission]);

  return { permission, history: permission.status === undefined ? null : history };
}
