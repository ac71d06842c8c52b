import axios, { type AxiosRequestConfig } from 'axios';

import type { AuthTokens } from '../device.types';
import { convertRequestError, hasErrorStatus } from './apiError';
import { reportServerReachable, reportServerUnreachable } from './connectivity';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;

export interface ApiClientOptions {
  baseUrl: string;
  timeoutMs?: number;
  onTokensRefreshed: (tokens: AuthTokens) => Promise<void>;
  onSessionExpired: () => void;
}

// FastAPI expects repeated query keys without brackets.
const httpClient = axios.create({ paramsSerializer: { indexes: null } });

const pendingRequests = new Set<AbortController>();

let clientOptions: ApiClientOptions | null = null;
let currentTokens: AuthTokens | null = null;
let pendingRefresh: Promise<void> | null = null;

export function configureApiClient(options: ApiClientOptions): void {
  clientOptions = options;
  httpClient.defaults.baseURL = options.baseUrl;
  httpClient.defaults.timeout = options.timeoutMs ?? REQUEST_TIMEOUT_MS;
}

export function getApiTokens(): AuthTokens | null {
  return currentTokens;
}

export function setApiTokens(tokens: AuthTokens | null): void {
  currentTokens = tokens;
}

export function abortPendingRequests(): void {
  pendingRequests.forEach(controller => controller.abort());
}

async function sendOnce<Result>(config: AxiosRequestConfig, accessToken?: string): Promise<Result> {
  const authorization = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
  const controller = new AbortController();
  pendingRequests.add(controller);
  try {
    const response = await httpClient.request<Result>({
      ...(config.data instanceof FormData && { timeout: UPLOAD_TIMEOUT_MS }),
      ...config,
      headers: { ...config.headers, ...authorization },
      signal: controller.signal,
    });
    reportServerReachable();
    return response.data;
  } catch (requestError) {
    const error = convertRequestError(requestError);
    if (hasErrorStatus(error, 0) && !controller.signal.aborted) {
      reportServerUnreachable(() => httpClient.get('/health', { validateStatus: null }));
    }
    throw error;
  } finally {
    pendingRequests.delete(controller);
  }
}

/** Only a 401 ends the session. Any other failure, such as a timeout, keeps the tokens. */
async function refreshTokens(expiredTokens: AuthTokens): Promise<void> {
  try {
    const tokens = await sendOnce<AuthTokens>({
      method: 'POST',
      url: '/auth/refresh',
      data: { refreshToken: expiredTokens.refreshToken },
    });
    // A sign-out during the request must not be undone by its response.
    if (currentTokens === expiredTokens) {
      currentTokens = tokens;
      await clientOptions?.onTokensRefreshed(tokens);
    }
  } catch (error) {
    if (hasErrorStatus(error, 401) && currentTokens === expiredTokens) {
      clientOptions?.onSessionExpired();
    }
    throw error;
  }
}

/** Sends every generated request. It rejects with an ApiError, and repeats a 401 after one refresh. */
export async function sendRequest<Result>(
  config: AxiosRequestConfig,
  overrides?: AxiosRequestConfig,
): Promise<Result> {
  const request = {
    ...config,
    ...overrides,
    headers: { ...config.headers, ...overrides?.headers },
  };
  const sentTokens = currentTokens;
  try {
    return await sendOnce<Result>(request, sentTokens?.accessToken);
  } catch (error) {
    if (!hasErrorStatus(error, 401) || !sentTokens) {
      throw error;
    }
    // Refresh tokens rotate, so concurrent 401s share one refresh and late ones reuse its result.
    if (currentTokens === sentTokens) {
      pendingRefresh ??= refreshTokens(sentTokens).finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    }
    if (!currentTokens) {
      throw error;
    }
    return sendOnce<Result>(request, currentTokens.accessToken);
  }
}
