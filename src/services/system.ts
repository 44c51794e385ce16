import type { Position } from '../lib/geo';
import type { Unsubscribe } from './subscription';

export interface BackgroundTaskService {
  /** Runs `task` whenever the system grants background time, at most every 15 minutes. */
  registerTask(task: () => Promise<void>): Promise<void>;
}

export interface ClipboardService {
  copyText(text: string): void;
}

export interface ConnectivityState {
  isOnline: boolean;
  isWifi: boolean;
}

export interface ConnectivityService {
  getState(): Promise<ConnectivityState>;
  /** Checks the connection now. In the background nothing else updates the state. */
  refreshState(): Promise<void>;
  subscribe(listener: (state: ConnectivityState) => void): Unsubscribe;
}

export interface HapticsService {
  playFeedback(kind: 'tap' | 'success'): void;
}

export interface LinkingService {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  openMaps(destination: Position, label: string): Promise<void>;
}

export interface ShareService {
  shareLink(link: { title: string; url: string }): Promise<void>;
  shareFile(file: { uri: string; mimeType: string; title: string }): Promise<void>;
}
