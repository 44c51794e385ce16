import { useMutation, useQuery } from '@tanstack/react-query';

import type { Services } from '../services';
import { useServices } from '../services/ServicesContext';
import { saveSessionUser, useSessionStore } from '../session/sessionStore';
import {
  type CurrentUser,
  getCurrentUser,
  type PasswordUpdate,
  type ProfileUpdate,
  setPassword,
  updateCurrentUser,
} from './generated';
import { getCurrentUserQueryKey } from './generated/@tanstack/react-query.gen';
import { uploadPhoto } from './media';
import { queryClient } from './queryClient';

const AVATAR_FILE_NAME = 'avatar-upload.jpg';
const AVATAR_RESIZE_OPTIONS = { maxEdgePx: 800, quality: 0.8 };

/** The signed-in user, at once and offline too. Mounting it refreshes a stale user. */
export function useMe(): CurrentUser {
  const { keyValueStorage } = useServices();
  const user = useSessionStore((state) => state.session?.user);
  useQuery({
    queryKey: getCurrentUserQueryKey(),
    queryFn: async ({ signal }) => {
      const { data } = await getCurrentUser({ signal });
      await saveSessionUser(keyValueStorage, data);
      return data;
    },
  });
  if (!user) {
    throw new Error('useMe() requires a session');
  }
  return user;
}

/** Call after anything that changes the user's points or follow counts. */
export function invalidateMe(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getCurrentUserQueryKey() });
}

async function storeUpdatedUser({ keyValueStorage }: Services, user: CurrentUser): Promise<void> {
  // A read that started before the update would restore the old values.
  await queryClient.cancelQueries({ queryKey: getCurrentUserQueryKey() });
  await saveSessionUser(keyValueStorage, user);
}

async function uploadAvatar({ files, photos }: Services, uri: string): Promise<string> {
  await files.copyFile(await photos.resizePhoto(uri, AVATAR_RESIZE_OPTIONS), AVATAR_FILE_NAME);
  try {
    return await uploadPhoto(files.createJpegUploadPart(AVATAR_FILE_NAME));
  } finally {
    await files.deleteFile(AVATAR_FILE_NAME);
  }
}

export interface ProfileChanges extends ProfileUpdate {
  /** A picked photo, which is uploaded and replaces `avatarPath`. */
  avatarUri?: string | null;
}

export function useUpdateProfile() {
  const services = useServices();
  return useMutation({
    mutationFn: async ({ avatarUri, ...body }: ProfileChanges) => {
      const avatarPath = avatarUri ? await uploadAvatar(services, avatarUri) : body.avatarPath;
      const { data } = await updateCurrentUser({ body: { ...body, avatarPath } });
      await storeUpdatedUser(services, data);
      // The name and avatar appear in most resources.
      void queryClient.invalidateQueries();
    },
  });
}

export function useSetPassword() {
  const services = useServices();
  return useMutation({
    mutationFn: async (body: PasswordUpdate) => {
      const { data } = await setPassword({ body });
      await storeUpdatedUser(services, data);
    },
  });
}
