import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/toast';
import { hasLocationAccess } from '../../hooks/useLocation';
import type { Permission } from '../../hooks/usePermission';
import { useLocationStore } from '../../location/locationStore';

/** Returns the handler of a "show my location" button, which explains a missing fix. */
export function useLocateAction(permission: Permission, centerOnUser: () => void) {
  const { t } = useTranslation(['explore', 'common']);

  return async function locateUser() {
    centerOnUser();
    const { fix, errorCode } = useLocationStore.getState();
    if (fix) {
      return;
    }
    const status =
      permission.status === 'requestable'
        ? await permission.requestPermission()
        : permission.status;
    if (hasLocationAccess(status) && errorCode !== 'services_disabled') {
      showToast({ kind: 'info', message: t('location.waiting') });
    } else {
      const action = { label: t('common:actions.openSettings'), onPress: permission.openSettings };
      showToast({ kind: 'info', message: t('location.unavailable'), action });
    }
  };
}
