import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { paths, User } from '@/api/schema.gen';

import { buildUser } from '../factories';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type JsonOf<Message> = Message extends { content: { 'application/json': infer Json } } ? Json : never;
type RequestOf<Operation> = Operation extends { requestBody?: infer Body } ? JsonOf<Body> : never;
type ReplyOf<Operation> = Operation extends { responses: infer Replies } ? JsonOf<Replies[keyof Replies]> : never;

interface RouteRequest<Body> {
  params: Record<string, string>;
  query: URLSearchParams;
  body: Body;
  signal?: AbortSignal | null;
}

type RouteHandler<Operation> = (request: RouteRequest<RequestOf<Operation>>) => ReplyOf<Operation> | Response | undefined;

/** A refusal to send, "disconnect" to fail before the request arrives, or "loseReply" to fail after it is applied. */
type Failure = Response | 'disconnect' | 'loseReply';

export function buildProblem(status: number, code: string, detail: string, fieldErrors?: Record<string, string>) {
  return Response.json({ status, code, title: code, detail, fieldErrors }, { status });
}

/** Stores and returns records on the API's routes, and fails when told to. It repeats no business rule. */
export class InMemoryServer {
  user: User = buildUser();
  isReachable = true;
  /** Every request that arrived, as "PUT /credentials/{id}" with its body. */
  readonly requests: { route: string; body: unknown }[] = [];
  private readonly handlers = new Map<string, (request: RouteRequest<never>) => unknown>();
  private readonly failures = new Map<string, Failure>();
  private readonly collections = new Map<string, Map<string, unknown>>();

  /** Each file in routes/ exports `addRoutes(server)`. */
  constructor() {
    const directory = path.join(__dirname, 'routes');
    readdirSync(directory).forEach((name) => jest.requireActual(path.join(directory, name)).addRoutes(this));
  }

  /** Adds or replaces the handler of a route. */
  setRoute<Path extends keyof paths, Verb extends Method>(method: Verb, pattern: Path, handler: RouteHandler<paths[Path][Verb]>) {
    this.handlers.set(`${method.toUpperCase()} ${pattern}`, handler);
  }

  failOnce(route: string, failure: Failure) {
    this.failures.set(route, failure);
  }

  getCollection<Item>(collectionPath: string) {
    if (!this.collections.has(collectionPath)) this.collections.set(collectionPath, new Map());
    return this.collections.get(collectionPath) as Map<string, Item>;
  }

  listRecords<Item>(collectionPath: string) {
    return [...this.getCollection<Item>(collectionPath).values()];
  }

  putRecord<Item extends { id: string }>(collectionPath: string, record: Item) {
    this.getCollection(collectionPath).set(record.id, record);
    return record;
  }

  listRequestBodies(route: string) {
    return this.requests.filter((request) => request.route === route).map(({ body }) => body);
  }

  fetch = async (url: string, { method, body, signal }: RequestInit) => {
    const { pathname, searchParams } = new URL(url);
    const { route, params, handler } = this.findRoute(`${method} ${pathname}`);
    const failure = this.failures.get(route);
    this.failures.delete(route);
    if (!this.isReachable || failure === 'disconnect') throw new TypeError('Network request failed');
    const request = { params, query: searchParams, body: body && JSON.parse(body as string), signal };
    this.requests.push({ route, body: request.body });
    const reply = failure instanceof Response ? failure : handler(request as RouteRequest<never>);
    if (failure === 'loseReply') throw new TypeError('Network request failed');
    if (reply instanceof Response) return reply;
    return reply === undefined ? new Response(null, { status: 204 }) : Response.json(reply);
  };

  private findRoute(requestLine: string) {
    for (const [route, handler] of this.handlers) {
      const match = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(requestLine);
      if (match) return { route, handler, params: { ...match.groups } };
    }
    const message = `InMemoryServer has no route for ${requestLine}`;
    console.error(message);
    throw new Error(message);
  }
}
