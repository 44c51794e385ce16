import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useRedeemMagicLink } from '../../api/auth';
import { showToast } from '../../components/toast';
import { usePendingLinkStore } from '../../navigation/useLinks';
import { getSession } from '../../session/sessionStore';

function offerPassword(): void {
  usePendingLinkStore.setState({ shouldOfferPassword: true });
}

/** Redeems each magic link that reaches the Sign in screen. */
export function useMagicLinkSignIn() {
  const { t } = useTranslation('auth');
  const magicToken = usePendingLinkStore((state) => state.magicToken);
  const redemption = useRedeemMagicLink(({ isPasswordCleared, hasPassword }) => {
    if (isPasswordCleared) {
      offerPassword();
    } else if (hasPassword) {
      showToast({
        message: t('magicLink.passwordOffer'),
        action: { label: t('magicLink.passwordOfferAction'), onPress: offerPassword },
      });
    }
  });
  const { mutate: redeem, isPending } = redemption;

  useEffect(() => {
    if (!magicToken) {
      return;
    }
    usePendingLinkStore.setState({ magicToken: null });
    // A link works once, so a second delivery during its redemption would only fail.
    if (!isPending) {
      redeem(magicToken);
    }
  }, [isPending, magicToken, redeem]);

  return redemption;
}

/** A link from someone else must not silently switch the account that photos are saved to. */
export function useDeclineMagicLink(): void {
  const { t } = useTranslation('auth');
  const magicToken = usePendingLinkStore((state) => state.magicToken);

  useEffect(() => {
    if (magicToken && getSession()) {
      usePendingLinkStore.setState({ magicToken: null });
      showToast({ message: t('magicLink.alreadySignedIn'), kind: 'info' });
    }
  }, [magicToken, t]);
}
