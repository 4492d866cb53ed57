import createClient, { type Client } from 'openapi-fetch';

import type { Services } from '@/services/services';
import type { SessionStore } from '@/store/sessionStore';

import { type Authorize, createAuthorizer } from './authorization';
import { Connectivity } from './connectivity';
import { createEventStreamReader, type ReadEventStream } from './eventStream';
import type { paths } from './schema.gen';
import { ServerClock } from './serverClock';
import { createTransfers, type Transfers } from './transfers';
import { sendJsonRequest } from './transport';

/** Every method rejects with an HttpError or a ConnectionError. */
export type Api = Client<paths> & Transfers;

export interface SessionApi extends Api {
  /** Returns a client that rejects every request unless `userId` is the signed-in user. */
  restrictToUser: (userId: string) => Api;
  readEventStream: ReadEventStream;
}

export function createApi(
  services: Services,
  sessionStore: SessionStore,
  connectivity = new Connectivity(services),
  serverClock = new ServerClock(services),
): SessionApi {
  const authorizeSession = createAuthorizer(services, sessionStore);
  const authorize: Authorize = (send) => connectivity.observeRequest(authorizeSession(send));
  return {
    ...createAuthorizedApi(services, serverClock, authorize),
    // A stream can fail while requests work, so it says nothing about connectivity.
    readEventStream: createEventStreamReader(services, authorizeSession),
    restrictToUser: (userId) =>
      createAuthorizedApi(services, serverClock, async (send) => {
        if (sessionStore.getState().session?.user.id !== userId) throw new Error(`userId ${userId} is not signed in`);
        return authorize(send);
      }),
  };
}

function createAuthorizedApi(services: Services, serverClock: ServerClock, authorize: Authorize): Api {
  const fetchAndMeasureClock: Services['fetch'] = async (url, options) => {
    const response = await services.fetch(url, options);
    serverClock.measureOffset(response);
    return response;
  };
  const client = createClient<paths>({
    baseUrl: services.apiUrl,
    async fetch(request) {
      const { url, method } = request;
      const body = (await request.text()) || undefined;
      return authorize((authorization) => {
        const headers = { ...Object.fromEntries(request.headers), ...authorization };
        return sendJsonRequest(fetchAndMeasureClock, { url, method, headers, body });
      });
    },
  });
  return { ...client, ...createTransfers(services, authorize) };
}

/** Resolves to the body of a reply. The client has already thrown for every error status. */
export async function readBody<Body>(request: Promise<{ data?: Body }>): Promise<Body> {
  return (await request).data as Body;
}
