import { onlineManager } from '@tanstack/react-query';
import {
  type AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
  isAxiosError,
  isCancel,
} from 'axios';

import { showErrorToast } from '../components/toast';
import type { Services } from '../services';
import { endSession } from '../session/sessionLifecycle';
import { getSession } from '../session/sessionStore';
import { ApiError, toApiError } from './ApiError';
import { client } from './generated/client.gen';
import { getAuthorizationHeaders } from './mediaUrl';

const REQUEST_TIMEOUT_MS = 15_000;

function prepareRequest(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  if (!onlineManager.isOnline()) {
    throw new ApiError({ code: 'offline' });
  }
  const session = getSession();
  // The upload queue names its own token, so that a photo is never sent as another account.
  if (session && !config.headers.has('Authorization')) {
    config.headers.set(getAuthorizationHeaders(session.token));
  }
  return config;
}

/** A captive portal answers any request with status 200 and its own page. */
function rejectHtmlResponse(response: AxiosResponse): AxiosResponse {
  if (String(response.headers['content-type']).startsWith('text/html')) {
    throw new ApiError({ code: 'unreachable', message: 'The response is an HTML page' });
  }
  return response;
}

function hasCurrentToken({ config }: AxiosError): boolean {
  const session = getSession();
  return (
    session !== null &&
    config?.headers.Authorization === getAuthorizationHeaders(session.token).Authorization
  );
}

export function configureApiClient(services: Services): void {
  client.setConfig({ baseURL: services.apiUrl, timeout: REQUEST_TIMEOUT_MS });

  const { request, response } = client.instance.interceptors;
  request.clear();
  request.use(prepareRequest);
  response.clear();
  response.use(rejectHtmlResponse, async (error: unknown) => {
    if (isCancel(error) || !isAxiosError(error)) {
      throw error;
    }
    const apiError = toApiError(error);
    // A late 401 for an earlier session must not end the current one.
    if (apiError.code === 'unauthenticated' && hasCurrentToken(error)) {
      showErrorToast(apiError);
      await endSession(services);
    }
    throw apiError;
  });
}
