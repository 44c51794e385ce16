/** Long edge: `pin` 160 px, `card` 480 px, `full` 1600 px. */
export type MediaSize = 'pin' | 'card' | 'full';

export function getMediaUrl(apiUrl: string, path: string, size: MediaSize): string {
  return `${apiUrl}/media/${path}?size=${size}`;
}

export function getAuthorizationHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}
