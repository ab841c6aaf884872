import type { ApiSchemas } from '../../api/client';
import { createFakeSocketServer, type FakeSocketServer } from './fakeSocketServer';

export interface FakeRequest<Body = unknown> {
  url: URL;
  headers: Headers;
  /** Parsed JSON, or undefined for another content type. */
  body: Body;
}

export interface FakeServer {
  sockets: FakeSocketServer;
  /**
   * Handles a route such as `POST /events/:id/viewed`, replacing its earlier handler. `handler`
   * returns a `Response` or a JSON body, and throws to lose the response.
   */
  route<Body>(route: string, handler: (request: FakeRequest<Body>) => unknown): void;
  /** Stores every record of a batch route, and returns the growing list of received records. */
  acceptBatches<Item extends { id: string }>(route: string): Item[];
  getRequests(route: string): FakeRequest[];
  sendRequest(request: Request): Promise<Response>;
}

export function buildErrorResponse(status: number, detail = 'test error'): Response {
  return Response.json({ code: 'test_error', detail }, { status });
}

function matchesRoute(route: string, endpoint: string): boolean {
  return new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`).test(endpoint);
}

/** A route without a handler returns 500, so its uploads stay pending. */
export function createFakeServer(): FakeServer {
  const routes = new Map<string, { handle(request: FakeRequest): unknown }>();
  const requests: (FakeRequest & { endpoint: string })[] = [];

  const server: FakeServer = {
    sockets: createFakeSocketServer(),
    route: (route, handle) => routes.set(route, { handle }),
    getRequests: (route) => requests.filter(({ endpoint }) => matchesRoute(route, endpoint)),

    acceptBatches<Item extends { id: string }>(route: string) {
      const records: Item[] = [];
      server.route<{ records: Item[] }>(route, ({ body }): ApiSchemas['BatchResponse'] => {
        records.push(...body.records);
        return { results: body.records.map(({ id }) => ({ id, status: 'stored' })) };
      });
      return records;
    },

    async sendRequest(request) {
      const url = new URL(request.url);
      const isJson = request.headers.get('Content-Type') === 'application/json';
      const body: unknown = isJson ? await request.json() : undefined;
      const received = {
        endpoint: `${request.method} ${url.pathname}`,
        url,
        headers: request.headers,
        body,
      };
      requests.push(received);

      const route = [...routes.keys()].find((pattern) => matchesRoute(pattern, received.endpoint));
      const handler = route && routes.get(route);
      const result = handler ? await handler.handle(received) : buildErrorResponse(500);
      return result instanceof Response ? result : Response.json(result ?? null);
    },
  };
  return server;
}
