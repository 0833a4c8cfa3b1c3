import axios from 'axios';
import { expireSession, useSessionStore } from '../stores/session';
import { createEmitter } from '../utils';
import { toApiError } from './ApiError';
import { decodeFileResponse } from './fileResponse';

const TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 60_000;
// Without it, axios labels a phone's FormData as URL-encoded, which Android refuses to send.
const MULTIPART_HEADERS = { 'Content-Type': 'multipart/form-data' };
const IDEMPOTENCY_HEADER = 'Idempotency-Key';

const client = axios.create({
  timeout: TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  paramsSerializer: { indexes: null },
});
const errors = createEmitter();

export function setApiAddress(apiAddress) {
  client.defaults.baseURL = apiAddress;
}

/** Subscribes a listener to the ApiError of every failed request. Returns an unsubscribe function. */
export const subscribeToApiErrors = errors.subscribe;

const createAuthHeaders = (token) => (token ? { Authorization: `Bearer ${token}` } : {});

async function sendRequest(config) {
  const { token } = useSessionStore.getState();
  try {
    const headers = { ...createAuthHeaders(token), ...config.headers };
    return (await client.request({ ...config, headers })).data;
  } catch (cause) {
    if (axios.isCancel(cause)) {
      throw cause;
    }
    const error = toApiError(cause);
    // A late 401 for an earlier token must not end the session that replaced it.
    if (error.status === 401 && token && token === useSessionStore.getState().token) {
      expireSession();
    }
    errors.emit(error);
    throw error;
  }
}

function sendPost(url, data, { idempotencyKey, ...config } = {}) {
  if (!idempotencyKey) {
    throw new Error(`POST ${url} needs options.idempotencyKey: pass on the options from useWrite`);
  }
  const headers = { ...config.headers, [IDEMPOTENCY_HEADER]: idempotencyKey };
  return sendRequest({ ...config, method: 'post', url, data, headers });
}

/** Each method resolves to the response body, or rejects with an ApiError. */
export const http = {
  get: (url, params, config) => sendRequest({ ...config, method: 'get', url, params }),
  /** Resolves to a `data:` URI, which an <Image> shows without writing it to its disk cache. */
  getDataUri: (url) =>
    sendRequest({
      timeout: FILE_TIMEOUT_MS,
      method: 'get',
      url,
      responseType: 'arraybuffer',
      transformResponse: decodeFileResponse,
    }),
  /** Uploads `formData`. The API keeps no idempotency key for an upload. */
  postFile: (url, formData) =>
    sendRequest({
      timeout: FILE_TIMEOUT_MS,
      method: 'post',
      url,
      data: formData,
      headers: MULTIPART_HEADERS,
    }),
  post: sendPost,
  /** For a POST that is safe to repeat, such as a quote. */
  postWithoutKey: (url, data, config) => sendRequest({ ...config, method: 'post', url, data }),
  put: (url, data) => sendRequest({ method: 'put', url, data }),
  patch: (url, data) => sendRequest({ method: 'patch', url, data }),
  delete: (url) => sendRequest({ method: 'delete', url }),
};

/** Returns a write that patches the record at `path` when given an `id`, and else creates one. */
export function createSaveRequest(path) {
  return ({ id, ...body }, options) =>
    id ? http.patch(`${path}/${id}`, body) : http.post(path, body, options);
}

/** Resolves to whether the API answers its health check within `timeoutMs`. */
export function checkHealth(timeoutMs) {
  return client.get('/health', { timeout: timeoutMs }).then(
    () => true,
    () => false,
  );
}
