import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useLatestRef } from '../hooks';
import { describeError, describeFieldError, showErrorToast, showSuccessToast } from '../utils';
import { applyFieldErrors, markFormSaved } from '../utils/formState';
import { ApiError } from './ApiError';

// After these refusals, what the screen shows is probably out of date.
const STALE_DATA_STATUSES = [403, 404, 409];

// A key needs to be unique among one user's requests, not secret.
function createIdempotencyKey() {
  const createRandomPart = () => Math.random().toString(36).slice(2);
  return `${Date.now().toString(36)}-${createRandomPart()}-${createRandomPart()}`;
}

function describeWriteError(error) {
  const [fieldError] = Object.values(error.fieldErrors);
  return error.code === 'invalidInput' && fieldError
    ? describeFieldError(fieldError)
    : describeError(error);
}

/**
 * The hook for every write. `request(variables, options)` is a function of a feature's api.js,
 * which passes `options` on to `http.post`.
 *
 * Equal variables keep their idempotency key until the server accepts or refuses them, so neither
 * Retry nor a second tap can write twice. Success refreshes every query. An error goes to `onError`,
 * then beside the fields of `form`, then to a toast.
 *
 * @param {object} [options]
 * @param {string | Function} [options.successMessage] text, or `(result, variables) => text`
 * @param {Function} [options.onSuccess] `(result, variables)`
 * @param {Function} [options.onError] `(error, variables)`; returns true when it showed the error
 * @returns {{send: Function, isPending: boolean, error: ?ApiError, variables: *}}
 *   `send(variables, {form, onSuccess})` resolves when the write has settled, also on an ApiError
 */
export function useWrite(request, options = {}) {
  const queryClient = useQueryClient();
  const optionsRef = useLatestRef(options);
  const state = useRef({ keysByBody: new Map(), isSending: false, isMounted: true }).current;

  useEffect(() => {
    state.isMounted = true;
    return () => {
      state.isMounted = false;
      state.hideToast?.();
    };
  }, [state]);

  function handleSuccess(result, { variables, body, callOptions }) {
    const { successMessage, onSuccess } = optionsRef.current;
    state.keysByBody.delete(body);
    queryClient.invalidateQueries();
    if (successMessage) {
      const isText = typeof successMessage === 'string';
      showSuccessToast(isText ? successMessage : successMessage(result, variables));
    }
    if (state.isMounted) {
      markFormSaved(callOptions.form);
      callOptions.onSuccess?.(result, variables);
      onSuccess?.(result, variables);
    }
  }

  function handleError(error, { variables, body, callOptions }) {
    if (error.isRefusal) {
      state.keysByBody.delete(body);
    }
    if (STALE_DATA_STATUSES.includes(error.status)) {
      queryClient.invalidateQueries();
    }
    const isShown =
      error.code === 'unauthenticated' ||
      (state.isMounted &&
        (optionsRef.current.onError?.(error, variables) === true ||
          applyFieldErrors(callOptions.form, error.fieldErrors)));
    if (!isShown) {
      const canRetry = !error.isRefusal && state.isMounted;
      const onRetry = canRetry ? () => send(variables, callOptions) : undefined;
      state.hideToast = showErrorToast(describeWriteError(error), { onRetry });
    }
  }

  const mutation = useMutation({
    mutationFn: ({ variables, body }) =>
      request(variables, { idempotencyKey: state.keysByBody.get(body) }),
    onSuccess: handleSuccess,
  });

  async function send(variables, callOptions = {}) {
    if (state.isSending) {
      return;
    }
    const attempt = { variables, body: JSON.stringify(variables), callOptions };
    if (!state.keysByBody.has(attempt.body)) {
      state.keysByBody.set(attempt.body, createIdempotencyKey());
    }
    state.isSending = true;
    state.hideToast?.();
    try {
      await mutation.mutateAsync(attempt);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      handleError(error, attempt);
    } finally {
      state.isSending = false;
    }
  }

  return {
    send,
    isPending: mutation.isPending,
    error: mutation.error,
    variables: mutation.variables?.variables,
  };
}
