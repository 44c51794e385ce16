import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { Services } from '../services';
import { parseLink, type ScreenLink } from './links';
import { navigationRef } from './navigationRef';

interface PendingLinks {
  /** Waits here until a user with a profile is signed in. */
  screenLink: ScreenLink | null;
  magicToken: string | null;
  /** Opens Set password, above `screenLink` when there is one. */
  shouldOfferPassword: boolean;
}

export const usePendingLinkStore = create<PendingLinks>(() => ({
  screenLink: null,
  magicToken: null,
  shouldOfferPassword: false,
}));

/** Opens `url` as soon as the session allows it. Ignores a URL that the app does not handle. */
export function openUrl(url: string, apiUrl: string): void {
  const link = parseLink(url, apiUrl);
  if (link?.kind === 'magic') {
    usePendingLinkStore.setState({ magicToken: link.token });
  } else if (link) {
    usePendingLinkStore.setState({ screenLink: link });
  }
}

/** Collects the links and notification taps that launch or reach the app. */
export function useReceiveLinks({ apiUrl, linking, notifications }: Services): void {
  useEffect(() => {
    const receiveUrl = (url: string | null) => url !== null && openUrl(url, apiUrl);
    linking.getInitialUrl().then(receiveUrl);
    notifications.getInitialUrl().then(receiveUrl);
    const subscriptions = [
      linking.subscribe(receiveUrl),
      notifications.subscribeToPresses(receiveUrl),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [apiUrl, linking, notifications]);
}

export function useOpenPendingLink(canNavigate: boolean): void {
  const link = usePendingLinkStore((state) => state.screenLink);
  const shouldOfferPassword = usePendingLinkStore((state) => state.shouldOfferPassword);

  useEffect(() => {
    if (!canNavigate || !link) {
      return;
    }
    usePendingLinkStore.setState({ screenLink: null });
    const currentRoute = navigationRef.getCurrentRoute();
    if (currentRoute?.name !== link.name || !shallow(currentRoute.params, link.params)) {
      navigationRef.dispatch(StackActions.push(link.name, link.params));
    }
  }, [canNavigate, link]);

  useEffect(() => {
    if (canNavigate && shouldOfferPassword) {
      usePendingLinkStore.setState({ shouldOfferPassword: false });
      navigationRef.navigate('SetPassword', { isRecovery: true });
    }
  }, [canNavigate, shouldOfferPassword]);
}
