import createClient, { type Client } from 'openapi-fetch';

import type { Services } from '@/services/services';
import type { SessionStore } from '@/store/sessionStore';

import { createAuthorizer } from './authorization';
import type { paths } from './schema.gen';
import { createTransfers, type Transfers } from './transfers';
import { sendJsonRequest } from './transport';

/** Every method rejects with an HttpError or a ConnectionError. */
export type Api = Client<paths> & Transfers;

export function createApi(services: Services, sessionStore: SessionStore): Api {
  const authorize = createAuthorizer(services, sessionStore);
  const client = createClient<paths>({
    baseUrl: services.apiUrl,
    async fetch(request) {
      const { url, method } = request;
      const body = (await request.text()) || undefined;
      return authorize((authorization) => {
        const headers = { ...Object.fromEntries(request.headers), ...authorization };
        return sendJsonRequest(services.fetch, { url, method, headers, body });
      });
    },
  });
  return { ...client, ...createTransfers(services, authorize) };
}

/** Resolves to the body of a reply. The client has already thrown for every error status. */
export async function readBody<Body>(request: Promise<{ data?: Body }>): Promise<Body> {
  return (await request).data as Body;
}
