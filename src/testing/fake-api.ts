export const API_URL = 'https://api.test';

export function createErrorResponse(status, code, params = {}) {
  return Response.json({ code, detail: code, params, fieldErrors: {} }, { status });
}

/**
 * Replaces `fetch`, and returns the list of received requests.
 * `routes` maps "GET /chats" to a body, or to a function that returns a body or a Response. Other routes fail as offline.
 */
export function installFakeApi(routes) {
  const requests = [];
  global.fetch = async (input, options) => {
    const request = new Request(input, options);
    const url = new URL(request.url);
    const text = await request.text();
    const receivedRequest = {
      route: `${request.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: text ? JSON.parse(text) : undefined,
      authorization: request.headers.get('Authorization'),
    };
    requests.push(receivedRequest);

    const handler = routes[receivedRequest.route];
    if (handler === undefined) throw new TypeError('Network request failed');
    const result = typeof handler === 'function' ? await handler(receivedRequest) : handler;
    return result instanceof Response ? result : Response.json(result);
  };
  return requests;
}

export function createPage(results, nextCursor = null) {
  return { results, nextCursor };
}
