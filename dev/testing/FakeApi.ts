import {
  AxiosError,
  type AxiosResponse,
  CanceledError,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { ErrorCode } from '../../src/api/generated';

export interface RecordedRequest {
  /** For example "GET /framies/1". */
  route: string;
  query: Record<string, string>;
  body: unknown;
  authorization: unknown;
}

class Failure {
  constructor(readonly response: { status: number; data: unknown } | null) {}
}

export function createErrorResponse(status: number, code: ErrorCode): Failure {
  return new Failure({ status, data: { code, message: code } });
}

/** An error page from something between the app and the API. */
export function createProxyErrorResponse(status: number): Failure {
  return new Failure({ status, data: '<html></html>' });
}

export function createNetworkFailure(): Failure {
  return new Failure(null);
}

/** For a loading state. */
export function neverRespond(): Promise<never> {
  return new Promise(() => {});
}

export function createPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

/** A real adapter rejects an aborted request, which lets the caller clear its timeouts. */
function rejectOnAbort({ signal }: InternalAxiosRequestConfig): Promise<never> {
  return new Promise((_, reject) =>
    signal?.addEventListener?.('abort', () => reject(new CanceledError())),
  );
}

type ResponseBody = object | string | null;

/** Keys are "METHOD /path", where `*` is one segment. A value is a body, a failure or a handler. */
export type ApiStubs = Record<string, ResponseBody | ((request: RecordedRequest) => unknown)>;

function matchesRoute(pattern: string, route: string): boolean {
  return new RegExp(`^${pattern.replaceAll('*', '[^/]+')}$`).test(route);
}

function toRecordedRequest(config: InternalAxiosRequestConfig): RecordedRequest {
  const url = new URL(config.url ?? '');
  return {
    route: `${config.method?.toUpperCase()} ${url.pathname}`,
    query: Object.fromEntries(url.searchParams),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    authorization: config.headers.Authorization,
  };
}

/** An axios adapter that answers from stubs. A route without a stub is unreachable. */
export class FakeApi {
  private readonly requests: RecordedRequest[] = [];
  private stubs: [pattern: string, stub: ApiStubs[string]][] = [];

  /** A later stub takes precedence. */
  stub(stubs: ApiStubs): void {
    this.stubs = [...Object.entries(stubs).reverse(), ...this.stubs];
  }

  getRequests(pattern: string): RecordedRequest[] {
    return this.requests.filter(({ route }) => matchesRoute(pattern, route));
  }

  readonly adapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const request = toRecordedRequest(config);
    this.requests.push(request);
    const [, stub = createNetworkFailure()] =
      this.stubs.find(([pattern]) => matchesRoute(pattern, request.route)) ?? [];
    const data: unknown =
      typeof stub === 'function'
        ? await Promise.race([stub(request), rejectOnAbort(config)])
        : stub;
    const response = { status: 200, statusText: '', headers: {}, config, data };
    if (data instanceof Failure) {
      const errorResponse = data.response ? { ...response, ...data.response } : undefined;
      throw new AxiosError(`${request.route} failed`, undefined, config, null, errorResponse);
    }
    return response;
  };
}
