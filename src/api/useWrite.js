import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useLatestRef } from '../hooks';
import { i18n } from '../i18n';
import { describeError, describeFieldError, showErrorToast, showSuccessToast } from '../utils';
import { applyFieldErrors, markFormSaved } from '../utils/formState';
import { ApiError } from './ApiError';
import { acquireKey } from './idempotencyKeys';

// After these refusals, what the screen shows is probably out of date.
const STALE_DATA_STATUSES = [403, 404, 409];

const mayFollowCommit = (error) =>
  Boolean(error) && (!error.isRefusal || error.code === 'idempotencyKeyReused');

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
 * A write keeps its idempotency key until it succeeds, so neither Retry, a second tap nor an edit
 * after a lost response can write twice. Success refreshes every query. An error goes to `onError`,
 * then beside the fields of `form`, then to a toast.
 *
 * @param {object} [options]
 * @param {string | Function} [options.successMessage] text, or `(result, variables) => text`
 * @param {Function} [options.onSuccess] `(result, variables)`
 * @param {Function} [options.onError] `(error, variables)`; returns true when it showed the error
 * @returns {{send: Function, isPending: boolean, mayBeSaved: boolean, error: ?ApiError, variables: *}}
 *   `send(variables, {form, onSuccess})` resolves when the write has settled, also on an ApiError.
 *   `mayBeSaved` holds while the server may have committed a write that has not succeeded here
 */
export function useWrite(request, options = {}) {
  const queryClient = useQueryClient();
  const optionsRef = useLatestRef(options);
  const state = useRef({ keysByVariables: new Map(), isSending: false, isMounted: true }).current;

  useEffect(() => {
    state.isMounted = true;
    return () => {
      state.isMounted = false;
      state.hideToast?.();
    };
  }, [state]);

  function finishWrite(result, { variables, key, callOptions }) {
    key.release();
    if (state.isMounted) {
      markFormSaved(callOptions.form);
      callOptions.onSuccess?.(result, variables);
      optionsRef.current.onSuccess?.(result, variables);
    }
  }

  function handleSuccess(result, attempt) {
    const { successMessage } = optionsRef.current;
    queryClient.invalidateQueries();
    if (successMessage) {
      const isText = typeof successMessage === 'string';
      showSuccessToast(isText ? successMessage : successMessage(result, attempt.variables));
    }
    finishWrite(result, attempt);
  }

  function getToastAction(error, attempt) {
    // An earlier attempt with other values was committed, and `params.result` is its response.
    if (error.code === 'idempotencyKeyReused') {
      const viewResult = () => {
        state.hideToast();
        finishWrite(error.params.result, attempt);
      };
      return { label: i18n.t('actions.view'), onPress: viewResult };
    }
    return error.isRefusal
      ? undefined
      : { label: i18n.t('actions.retry'), onPress: () => sendAttempt(attempt) };
  }

  function handleError(error, attempt) {
    if (STALE_DATA_STATUSES.includes(error.status)) {
      queryClient.invalidateQueries();
    }
    const isShown =
      error.code === 'unauthenticated' ||
      (state.isMounted &&
        (optionsRef.current.onError?.(error, attempt.variables) === true ||
          applyFieldErrors(attempt.callOptions.form, error.fieldErrors)));
    if (!isShown) {
      const action = state.isMounted ? getToastAction(error, attempt) : undefined;
      state.hideToast = showErrorToast(describeWriteError(error), { action });
    }
  }

  const mutation = useMutation({
    mutationFn: ({ variables, key }) => request(variables, { idempotencyKey: key.value }),
    onSuccess: handleSuccess,
  });

  async function sendAttempt(attempt) {
    if (state.isSending) {
      return;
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

  function send(variables, callOptions = {}) {
    const { keysByVariables } = state;
    const key = acquireKey({ form: callOptions.form, variables, keysByVariables });
    return sendAttempt({ variables, key, callOptions });
  }

  return {
    send,
    isPending: mutation.isPending,
    mayBeSaved: mutation.isPending || mayFollowCommit(mutation.error),
    error: mutation.error,
    variables: mutation.variables?.variables,
  };
}
