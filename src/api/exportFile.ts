import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext';
import type { FileStorage } from '../services/storage';

export const EXPORT_FILE_NAME = 'framewalk-export.zip';
export const GPX_FILE_NAME = 'framewalk-adventure.gpx';
export const POSTER_FILE_NAME = 'framewalk-poster.jpg';

/** Deletes every file that was written for the share sheet. */
export async function deleteExportFiles(files: FileStorage): Promise<void> {
  const fileNames = [EXPORT_FILE_NAME, GPX_FILE_NAME, POSTER_FILE_NAME];
  await Promise.all(fileNames.map((fileName) => files.deleteFile(fileName)));
}

/** The receiving app can still be reading when the share sheet closes, so the next launch deletes. */
export function useDeleteOldExport(): void {
  const { files } = useServices();
  useEffect(() => {
    void deleteExportFiles(files);
  }, [files]);
}
