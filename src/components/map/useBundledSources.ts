import { useCallback, useEffect, useState } from 'react';

import type { BundledMapSources, MapService } from '../../services/map';
import { useServices } from '../../services/ServicesContext';

/** Not in the query cache, which is persisted: these file paths can change between launches. */
const loadedSources = new WeakMap<MapService, BundledMapSources>();

export function useBundledSources() {
  const { map } = useServices();
  const [sources, setSources] = useState(loadedSources.get(map));
  const [hasFailed, setHasFailed] = useState(false);

  const loadSources = useCallback(async () => {
    setHasFailed(false);
    try {
      loadedSources.set(map, await map.loadBundledSources());
      setSources(loadedSources.get(map));
    } catch {
      setHasFailed(true);
    }
  }, [map]);

  useEffect(() => {
    if (!sources) {
      void loadSources();
    }
  }, [loadSources, sources]);

  return { sources, hasFailed, loadSources };
}
