import { create } from 'zustand';

export interface AdventureDownload {
  /** `waiting`: the download is incomplete and resumes by itself. */
  status: 'none' | 'waiting' | 'downloading' | 'available';
  /** A fraction from 0 to 1. */
  progress: number;
}

const NO_DOWNLOAD: AdventureDownload = { status: 'none', progress: 0 };

/** Downloads by adventure id, which `AdventureDownloader` keeps current. */
export const useDownloadStore = create<Record<string, AdventureDownload>>(() => ({}));

export function useAdventureDownload(adventureId: string): AdventureDownload {
  return useDownloadStore((downloads) => downloads[adventureId] ?? NO_DOWNLOAD);
}
