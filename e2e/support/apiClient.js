/**
 * Returns a client for the API at `apiUrl`, signed in if `token` is given. A call resolves to the
 * response's JSON. For any status but 2xx it rejects with an error that has `status` and `body`.
 */
export function createApiClient(apiUrl, token) {
  async function sendRequest(method, path, body) {
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = text && response.headers.get('Content-Type')?.includes('json');
    const responseBody = isJson ? JSON.parse(text) : text;
    if (!response.ok) {
      const error = new Error(`${method} ${path} answered ${response.status}: ${text}`);
      throw Object.assign(error, { status: response.status, body: responseBody });
    }
    return responseBody;
  }

  return {
    url: apiUrl,
    get: (path) => sendRequest('GET', path),
    post: (path, body = {}) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
  };
}

/** Signs in through the API. Resolves to the user with `password`, `token` and a client, `api`. */
export async function createSession(apiUrl, { account, password }) {
  const { token, user } = await createApiClient(apiUrl).post('/auth/login', { account, password });
  return { ...user, password, token, api: createApiClient(apiUrl, token) };
}
