/** Returns `request(method, path, { body, token, headers })` for the API at `serverUrl`. */
export function createApiRequester(serverUrl) {
  return async function request(method, path, { body, token, headers } = {}) {
    const response = await fetch(`${serverUrl}/api${path}`, {
      method,
      headers: {
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: text ? JSON.parse(text) : null,
    };
  };
}
