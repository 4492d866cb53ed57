import type { Services } from '@/services/services';
import type { SessionStore } from '@/store/sessionStore';

import { hasStatus } from './errors';
import type { Session } from './schema.gen';
import { type RequestHeaders, sendJsonRequest } from './transport';

/** Runs `send` with the session's access token. After a 401 it refreshes the session once and runs it again. */
export type Authorize = <Result>(send: (headers: RequestHeaders) => Promise<Result>) => Promise<Result>;

export function createAuthorizer(services: Services, sessionStore: SessionStore): Authorize {
  let activeRefresh: Promise<void> | null = null;
  const getSession = (): Session | null => sessionStore.getState().session;

  async function refreshSession({ refreshToken }: Session): Promise<void> {
    let refreshed: Session | null = null;
    try {
      const response = await sendJsonRequest(services.fetch, {
        url: `${services.apiUrl}/auth/refresh`,
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ refreshToken }),
      });
      refreshed = (await response.json()) as Session;
    } catch (error) {
      // Only a refusal ends the session.
      if (!hasStatus(error, 401)) throw error;
    }
    // The user may have signed out meanwhile.
    if (getSession()?.refreshToken === refreshToken) await sessionStore.getState().setSession(refreshed);
  }

  return async (send) => {
    const session = getSession();
    if (!session) return send({});
    try {
      return await send(buildHeaders(session));
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      if (getSession()?.accessToken === session.accessToken) {
        activeRefresh ??= refreshSession(session).finally(() => (activeRefresh = null));
      }
      await activeRefresh;
      const current = getSession();
      // A request is never repeated as another user.
      if (current?.user.id !== session.user.id) throw error;
      return send(buildHeaders(current));
    }
  };
}

function buildHeaders(session: Session): RequestHeaders {
  return { Authorization: `Bearer ${session.accessToken}` };
}
