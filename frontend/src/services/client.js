import { onlineManager } from '@tanstack/react-query';
import axios, { isAxiosError, isCancel } from 'axios';

import { getSession, revokeSession } from '../stores/sessionStore';
import { ApiError } from '../utils/errors';

const REQUEST_TIMEOUT_MS = 20_000;

/**
 * The app's only HTTP client. A failed request rejects with an `ApiError`. It sets no default
 * Content-Type, which would turn a FormData body into JSON.
 */
export const client = axios.create({ timeout: REQUEST_TIMEOUT_MS });

export function setApiUrl(apiUrl) {
  client.defaults.baseURL = apiUrl.replace(/\/+$/, '');
}

/** The absolute URL of an API path, for what is not fetched through `client`. */
export function getApiUrl(path) {
  return `${client.defaults.baseURL}${path}`;
}

export function getAuthorizationHeaders() {
  const session = getSession();
  return session ? { Authorization: `Bearer ${session.token}` } : {};
}

function convertToApiError({ response, message }) {
  if (!response) return new ApiError({ code: 'server_unreachable', message });

  const { status, data } = response;
  const fallbackCode = status >= 500 ? 'internal_error' : 'request_failed';
  return new ApiError({
    status,
    code: data?.code ?? fallbackCode,
    message: data?.message ?? message,
    details: data?.details,
  });
}

client.interceptors.request.use((config) => {
  if (!onlineManager.isOnline()) throw new ApiError({ code: 'offline', message: 'The device is offline' });

  // A caller may pin a request to one session by passing its own Authorization header.
  config.headers.set(getAuthorizationHeaders(), false);
  return config;
});

client.interceptors.response.use(undefined, async (error) => {
  if (!isAxiosError(error) || isCancel(error)) throw error;

  if (error.response?.status === 401) {
    await revokeSession(error.config.headers.get('Authorization')?.replace('Bearer ', ''));
  }
  throw convertToApiError(error);
});
