const RETRYABLE_STATUSES = [401, 429];

/** A failed request. `status` is undefined when no response came from the API. */
export class ApiError extends Error {
  constructor({ status, code, message, params, fieldErrors }) {
    super(message ?? `Request failed with code=${code}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.params = params ?? {};
    this.fieldErrors = fieldErrors ?? {};
  }

  /** Whether the server considered the request and refused it, so that a repeat changes nothing. */
  get isRefusal() {
    return this.status < 500 && !RETRYABLE_STATUSES.includes(this.status);
  }
}

export function toApiError({ response, code }) {
  if (response?.data?.code) {
    return new ApiError({ ...response.data, status: response.status });
  }
  // A proxy answers for an oversized body, and for a server that is down, without our error format.
  if (response?.status === 413) {
    return new ApiError({ status: 413, code: 'bodyTooLarge' });
  }
  return new ApiError({ code: code === 'ETIMEDOUT' ? 'timeout' : 'unreachable' });
}

export const isAccessError = (error) => ['noPermission', 'notFound'].includes(error?.code);
