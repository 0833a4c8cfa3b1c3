import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/native';
import { useSessionStore } from '../../src/stores/session';
import { createWorkbench } from './factories';

export const API_ADDRESS = 'http://127.0.0.1:1';

function createHandler(method, path, answer, requests = []) {
  return http[method](API_ADDRESS + path, async ({ request, params }) => {
    const isJson = request.headers.get('Content-Type')?.includes('json');
    const text = isJson ? await request.text() : '';
    const received = {
      params,
      query: Object.fromEntries(new URL(request.url).searchParams),
      body: text ? JSON.parse(text) : undefined,
      idempotencyKey: request.headers.get('Idempotency-Key'),
    };
    requests.push(received);
    const result = typeof answer === 'function' ? await answer(received) : answer;
    return result instanceof global.Response ? result : HttpResponse.json(result ?? null);
  });
}

/** Answers what the app asks on every screen. A test adds its own endpoints with `mockApi`. */
export const server = setupServer(
  createHandler('get', '/health', { status: 'ok' }),
  createHandler('get', '/auth/me', () => useSessionStore.getState().user ?? {}),
  createHandler('put', '/auth/push-token'),
  createHandler('get', '/workbench', createWorkbench()),
  createHandler('get', '/processes/reviewer', { id: 'reviewer-1', name: 'Zhang Min' }),
);

/**
 * Answers `method path` with `answer`: a JSON body, or a function of the request that returns one.
 * Returns the growing list of requests, each `{params, query, body, idempotencyKey}`.
 */
export function mockApi(method, path, answer) {
  const requests = [];
  server.use(createHandler(method, path, answer, requests));
  return requests;
}

/** An `answer` that fails in the API's error format. `details` is `{params?, fieldErrors?}`. */
export const failWith = (status, code, details) => () =>
  HttpResponse.json({ code, message: code, params: {}, fieldErrors: {}, ...details }, { status });

/** An `answer` that refuses the value of `field`. */
export const failField = (status, field, code, params = {}) =>
  failWith(status, code, { params, fieldErrors: { [field]: { code, params } } });

/** An `answer` that drops the connection. */
export const dropConnection = () => HttpResponse.error();
