import Bell from 'lucide-react-native/icons/bell';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { Illustration } from '../components/EmptyState';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { useDisclosure } from '../hooks/useDisclosure';
import { usePermission } from '../hooks/usePermission';
import { navigationRef } from '../navigation/navigationRef';
import { useUploadStore } from '../offline/uploads/uploadStore';
import { usePreference, useUpdatePreferences } from '../preferences/preferencesStore';

const TAB_ROUTES = ['Adventures', 'Explore', 'Profile', 'Search'];
const DETAIL_ROUTES = ['AdventureDetail', 'FramieDetail'];

/** A detail screen is showing the photo's reward, unless the photo has to wait. */
function canInterruptRoute(isQueuePaused: boolean): boolean {
  const routeName = navigationRef.getCurrentRoute()?.name ?? '';
  return TAB_ROUTES.includes(routeName) || (isQueuePaused && DETAIL_ROUTES.includes(routeName));
}

/** True once the user has saved a photo since this hook mounted. */
function useHasSavedPhoto(): boolean {
  const [hasSavedPhoto, setHasSavedPhoto] = useState(false);
  useEffect(
    () =>
      useUploadStore.subscribe(({ uploads }, previousState) => {
        if (uploads.length > previousState.uploads.length) {
          setHasSavedPhoto(true);
        }
      }),
    [],
  );
  return hasSavedPhoto;
}

/** Offers notifications once per installation, after a photo gives them something to report. */
export function NotificationPrompt() {
  const { t } = useTranslation(['notifications', 'common']);
  const { isOpen, open, close } = useDisclosure();
  const { status, requestPermission } = usePermission('notifications');
  const isAnswered = usePreference('isNotificationPromptAnswered');
  const updatePreferences = useUpdatePreferences();
  const isQueuePaused = useUploadStore((state) => state.pauseReason !== null);
  const shouldPrompt = useHasSavedPhoto() && status === 'requestable' && !isAnswered;

  useEffect(() => {
    if (!shouldPrompt) {
      return undefined;
    }
    const openOnIdleRoute = () => canInterruptRoute(isQueuePaused) && open();
    openOnIdleRoute();
    return navigationRef.addListener('state', openOnIdleRoute);
  }, [shouldPrompt, isQueuePaused, open]);

  function closePrompt() {
    close();
    void updatePreferences({ isNotificationPromptAnswered: true });
  }

  function allowNotifications() {
    closePrompt();
    void requestPermission();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closePrompt}
      title={t('prompt.title')}
      footer={
        <>
          <Button label={t('prompt.allow')} onPress={allowNotifications} />
          <Button label={t('common:actions.notNow')} variant="outline" onPress={closePrompt} />
        </>
      }
    >
      <Illustration icon={Bell} sideIcons={[CloudUpload, UserPlus]} />
      <Text color="textSecondary">{t('prompt.message')}</Text>
    </Sheet>
  );
}
