import type { ImageSize } from './generated';

export function getMediaUrl(apiUrl: string, path: string, size: ImageSize): string {
  return `${apiUrl}/media/${path}?size=${size}`;
}

export function getAuthorizationHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}
