import { i18n } from '../i18n';
import { ApiError, type ApiErrorCode } from './ApiError';

/** A newer server can send a code that this release has no text for. */
export function getErrorCodeMessage(code: ApiErrorCode): string {
  return i18n.t([code, 'unknown'], { ns: 'errors' });
}

/** The text that a user sees for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(error instanceof ApiError ? error.code : 'unknown');
}
