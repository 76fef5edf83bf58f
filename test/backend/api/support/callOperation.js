function encodeUrlValue(value) {
  return encodeURIComponent(
    typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value),
  );
}

function buildUrlPath(path, { params, query = {}, encodeValue = encodeUrlValue }) {
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().map((value) => `${name}=${encodeValue(value)}`),
  );
  return `${path.replace(/{(\w+)}/g, (_, name) => encodeValue(params[name]))}?${pairs.join('&')}`;
}

/** `input` is { params, query, body, token, headers }; `rawBody` replaces the body's JSON. */
export async function callOperation(server, { method, path }, input) {
  const { body, rawBody = JSON.stringify(body), token, headers } = input;
  const response = await fetch(`${server.url}/api${buildUrlPath(path, input)}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: rawBody,
  });
  const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
  return { status: response.status, body: await (isJson ? response.json() : response.text()) };
}
