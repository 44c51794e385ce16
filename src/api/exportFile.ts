import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext';
import type { FileStorage } from '../services/storage';

export const EXPORT_FILE_NAME = 'framewalk-export.zip';

export function deleteExportFile(files: FileStorage): Promise<void> {
  return files.deleteFile(EXPORT_FILE_NAME);
}

/** The receiving app can still be reading when the share sheet closes, so the next launch deletes. */
export function useDeleteOldExport(): void {
  const { files } = useServices();
  useEffect(() => {
    void deleteExportFile(files);
  }, [files]);
}
