import { useMutation } from '@tanstack/react-query';

import { useServices } from '../services/ServicesContext';
import { endSession, startSession } from '../session/sessionLifecycle';
import { getSession } from '../session/sessionStore';
import {
  requestMagicLink,
  signIn,
  type SignInRequest,
  signOut,
  signUp,
  verifyMagicLink,
} from './generated';

export type AuthMode = 'signIn' | 'signUp';

export function useAuthenticate() {
  const services = useServices();
  return useMutation({
    mutationFn: async ({ mode, ...body }: SignInRequest & { mode: AuthMode }) => {
      const { data } = mode === 'signUp' ? await signUp({ body }) : await signIn({ body });
      await startSession(services, data);
    },
  });
}

export function useRequestMagicLink() {
  return useMutation({
    mutationFn: async (email: string) => {
      await requestMagicLink({ body: { email } });
    },
  });
}

export function useRedeemMagicLink(
  onSignedIn: (result: { isPasswordCleared: boolean; hasPassword: boolean }) => void,
) {
  const services = useServices();
  return useMutation({
    mutationFn: async (magicToken: string) => {
      const { data } = await verifyMagicLink({ body: { token: magicToken } });
      const { token, user, isPasswordCleared } = data;
      await startSession(services, { token, user });
      return { isPasswordCleared, hasPassword: user.hasPassword };
    },
    onSuccess: onSignedIn,
  });
}

/** Signs out on the device at once, offline too, and revokes the session when it can. */
export function useSignOut() {
  const services = useServices();
  return useMutation({
    mutationFn: async () => {
      const token = getSession()?.token;
      await endSession(services);
      // The device no longer holds the token, so a failed revocation leaves nothing to retry.
      signOut({ auth: token }).catch(() => {});
    },
  });
}
