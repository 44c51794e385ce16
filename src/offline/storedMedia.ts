import { create } from 'zustand';

import type { Services } from '../services';
import { useServices } from '../services/ServicesContext';
import type { SqlExecutor } from '../services/storage';

/** The photos of one full adventure. */
const MAX_UPLOADED_PHOTO_COUNT = 30;

/** `upload`: a photo taken on this device. `download`: a cover of a downloaded adventure. */
type MediaOrigin = 'upload' | 'download';

interface StoredMediaRow {
  path: string;
  fileName: string;
}

/** File names by media path. */
const useStoredMediaStore = create<Record<string, string>>(() => ({}));

export function loadStoredMedia(database: SqlExecutor): void {
  const rows = database.selectRows<StoredMediaRow>(
    'SELECT path, file_name AS fileName FROM stored_media',
  );
  const fileNamesByPath = Object.fromEntries(rows.map(({ path, fileName }) => [path, fileName]));
  useStoredMediaStore.setState(fileNamesByPath, true);
}

/** Records that `fileName` holds the image of the media path `path`. */
export function registerStoredMedia(
  database: SqlExecutor,
  path: string,
  fileName: string,
  origin: MediaOrigin,
): void {
  database.execute(
    'INSERT OR REPLACE INTO stored_media (path, file_name, origin) VALUES (?, ?, ?)',
    [path, fileName, origin],
  );
  useStoredMediaStore.setState({ [path]: fileName });
}

export function hasStoredMedia(path: string): boolean {
  return path in useStoredMediaStore.getState();
}

async function deleteStoredMedia({ database, files }: Services, condition: string): Promise<void> {
  const rows = database.selectRows<StoredMediaRow>(
    `SELECT path, file_name AS fileName FROM stored_media WHERE ${condition}`,
  );
  for (const { path, fileName } of rows) {
    await files.deleteFile(fileName);
    database.execute('DELETE FROM stored_media WHERE path = ?', [path]);
  }
  loadStoredMedia(database);
}

/** Keeps the files of downloaded adventures and the newest uploaded photos. */
export function pruneStoredMedia(services: Services): Promise<void> {
  return deleteStoredMedia(
    services,
    `path NOT IN (SELECT resource_key FROM download_resource)
     AND sequence NOT IN (
       SELECT sequence FROM stored_media WHERE origin = 'upload'
       ORDER BY sequence DESC LIMIT ${MAX_UPLOADED_PHOTO_COUNT}
     )`,
  );
}

export function clearStoredMedia(services: Services): Promise<void> {
  return deleteStoredMedia(services, 'TRUE');
}

/** The URI of the device's own copy of a media path, or null when it has none. */
export function useStoredMediaUri(path: string | null | undefined): string | null {
  const { files } = useServices();
  const fileName = useStoredMediaStore((fileNames) => (path ? fileNames[path] : undefined));
  return fileName !== undefined && files.hasFile(fileName) ? files.getFileUri(fileName) : null;
}
