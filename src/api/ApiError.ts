import { AxiosError } from 'axios';

import type { ErrorCode, ErrorResponse } from './generated';

/** Failures without an answer from the API. `unknown` includes a proxy's own error page. */
export type ClientErrorCode = 'offline' | 'timeout' | 'unreachable' | 'unknown';

export type ApiErrorCode = ErrorCode | ClientErrorCode;

interface ApiErrorDetails {
  code: ApiErrorCode;
  message?: string;
  status?: number;
  fields?: ErrorResponse['fields'];
  retryAfterMs?: number;
}

/** What every failed request rejects with. Show `getErrorMessage(error)`, never `message`. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Undefined when no response arrived. */
  readonly status: number | undefined;
  readonly fields: Record<string, string>;
  /** From the `Retry-After` header. */
  readonly retryAfterMs: number | undefined;

  constructor({ code, message, status, fields, retryAfterMs }: ApiErrorDetails) {
    super(message ?? `Request failed with code=${code}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields ?? {};
    this.retryAfterMs = retryAfterMs;
  }

  /** The same request can succeed later. */
  get isTransient(): boolean {
    return this.status === undefined || this.status >= 500 || [408, 429].includes(this.status);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** A proxy's or captive portal's own 4xx page says nothing about the resource. */
function isPermanentError(error: unknown): error is ApiError {
  return error instanceof ApiError && !error.isTransient && error.code !== 'unknown';
}

export function isNotFoundError(error: unknown): boolean {
  return isPermanentError(error) && error.status === 404;
}

/** A `catch` handler that ignores the API's own 4xx, and rethrows any other failure. */
export function ignorePermanentError(error: unknown): void {
  if (!isPermanentError(error)) {
    throw error;
  }
}

export function toApiError(error: AxiosError<Partial<ErrorResponse> | undefined>): ApiError {
  if (!error.response) {
    const isTimeout = error.code === AxiosError.ETIMEDOUT || error.code === AxiosError.ECONNABORTED;
    return new ApiError({ code: isTimeout ? 'timeout' : 'unreachable', message: error.message });
  }
  const { data, headers, status } = error.response;
  return new ApiError({
    code: data?.code ?? 'unknown',
    message: data?.message ?? error.message,
    status,
    fields: data?.fields,
    retryAfterMs: Number(headers['retry-after']) * 1000 || undefined,
  });
}
