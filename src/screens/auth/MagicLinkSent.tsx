import Camera from 'lucide-react-native/icons/camera';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestMagicLink } from '../../api/auth';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { showErrorToast, showToast } from '../../components/toast';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackButton } from '../../hooks/useBackButton';

interface MagicLinkSentProps {
  email: string;
  errorBanner: ReactNode;
  onResend(): void;
  onBack(): void;
}

export function MagicLinkSent({ email, errorBanner, onResend, onBack }: MagicLinkSentProps) {
  const { t } = useTranslation('auth');
  const linkRequest = useRequestMagicLink();
  useAnnouncement(t('magicLink.sentTitle'));

  useBackButton(onBack);

  function resendLink() {
    onResend();
    linkRequest.mutate(email, {
      onSuccess: () => showToast({ message: t('magicLink.resent') }),
      onError: showErrorToast,
    });
  }

  return (
    <>
      <ScreenScrollView hasFooter>
        <EmptyState
          icon={MailCheck}
          sideIcons={[KeyRound, Camera]}
          title={t('magicLink.sentTitle')}
          message={t('magicLink.sentMessage', { email })}
        />
      </ScreenScrollView>
      <ScreenFooter>
        {errorBanner}
        <Button
          label={t('magicLink.resend')}
          variant="outline"
          isLoading={linkRequest.isPending}
          onPress={resendLink}
        />
        <Button label={t('magicLink.changeEmail')} variant="text" onPress={onBack} />
      </ScreenFooter>
    </>
  );
}
