import { useCallback, useEffect } from 'react';
import { create } from 'zustand';

import type { PermissionName, PermissionStatus } from '../services/permissions';
import { useServices } from '../services/ServicesContext';
import { useIsForeground } from './useIsForeground';

/** Shared, so that a grant on one screen reaches every other mounted screen. */
export const usePermissionStore = create<Partial<Record<PermissionName, PermissionStatus>>>(
  () => ({}),
);

export interface Permission {
  /** Undefined until the first check ends. */
  status: PermissionStatus | undefined;
  requestPermission(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

/** Never prompts by itself. Checks again when the user returns from system settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = useServices();
  const status = usePermissionStore((statuses) => statuses[name]);
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground) {
      permissions
        .checkPermission(name)
        .then((checkedStatus) => usePermissionStore.setState({ [name]: checkedStatus }));
    }
  }, [isForeground, name, permissions]);

  const requestPermission = useCallback(async () => {
    const requestedStatus = await permissions.requestPermission(name);
    usePermissionStore.setState({ [name]: requestedStatus });
    return requestedStatus;
  }, [name, permissions]);

  const openSettings = useCallback(() => permissions.openSettings(), [permissions]);

  return { status, requestPermission, openSettings };
}
