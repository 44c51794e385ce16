import { onlineManager, useIsMutating, useMutation } from '@tanstack/react-query';

import { i18n } from '../i18n';
import type { Services } from '../services';
import { useServices } from '../services/ServicesContext';
import { deleteAccount } from '../session/accountDeletion';
import { getSession } from '../session/sessionStore';
import { ApiError } from './ApiError';
import { EXPORT_FILE_NAME } from './exportFile';
import type { ExportAccountData } from './generated';
import { getAuthorizationHeaders } from './mediaUrl';

const EXPORT_PATH: ExportAccountData['url'] = '/me/export';
const EXPORT_MUTATION_KEY = ['exportAccount'];

/** Streams to a file: the archive can be larger than the memory that axios would need. */
async function shareExport({ apiUrl, files, share }: Services): Promise<void> {
  const token = getSession()?.token;
  if (!token || !onlineManager.isOnline()) {
    throw new ApiError({ code: token ? 'offline' : 'unauthenticated' });
  }
  await files.downloadFile(apiUrl + EXPORT_PATH, EXPORT_FILE_NAME, getAuthorizationHeaders(token));
  if (getSession()?.token !== token) {
    // The user signed out during the download, and someone else may hold the phone.
    await files.deleteFile(EXPORT_FILE_NAME);
    return;
  }
  await share.shareFile({
    uri: files.getFileUri(EXPORT_FILE_NAME),
    mimeType: 'application/zip',
    title: i18n.t('settings:export.shareTitle'),
  });
}

/** `isExporting` also covers an export that another screen started. */
export function useExportAccount(onError: (error: unknown) => void) {
  const services = useServices();
  const { mutate } = useMutation({
    mutationKey: EXPORT_MUTATION_KEY,
    mutationFn: () => shareExport(services),
    onError,
  });
  const isExporting = useIsMutating({ mutationKey: EXPORT_MUTATION_KEY }) > 0;
  return { isExporting, startExport: () => mutate() };
}

export function useDeleteAccount(userId: string) {
  const services = useServices();
  return useMutation({ mutationFn: () => deleteAccount(services, userId) });
}
