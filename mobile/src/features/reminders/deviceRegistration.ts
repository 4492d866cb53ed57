import { type Api, readBody } from '@/api/client';
import type { PushDevice, PushPlatform } from '@/api/schema.gen';
import type { Notifications } from '@/services/notifications';
import type { Services } from '@/services/services';

/** iOS keeps 64 pending notifications. */
const MAX_LOCAL_REMINDER_COUNT = 60;

/**
 * Makes the server's registration and the local schedule agree with the phone's permission.
 * A phone has either a push token on the server or local reminders, never both.
 */
export async function synchronizeDevice(
  api: Api,
  { notifications, clock }: Services,
  signal: AbortSignal,
): Promise<void> {
  const { supportedPlatforms, device: registered } = await readBody(api.GET('/me/push-device'));
  const device = await describeDevice(notifications, supportedPlatforms);
  if (signal.aborted) return;
  const schedulesLocally = device !== undefined && device.token === undefined;

  if (!schedulesLocally) await notifications.replaceScheduled([]);
  await updateRegistration(api, registered, device);
  if (!schedulesLocally) return;

  const query = { channel: 'push', limit: MAX_LOCAL_REMINDER_COUNT } as const;
  const { items } = await readBody(api.GET('/reminders', { params: { query } }));
  if (signal.aborted) return;
  await notifications.replaceScheduled(items.filter(({ sendAt }) => new Date(sendAt) > clock.getCurrentTime()));
}

/** Resolves to undefined for a phone that may not show notifications. */
async function describeDevice(
  notifications: Notifications,
  supportedPlatforms: PushPlatform[],
): Promise<PushDevice | undefined> {
  if ((await notifications.getPermission()) !== 'granted') return undefined;
  const { platform } = notifications;
  return { platform, token: supportedPlatforms.includes(platform) ? await notifications.getPushToken() : undefined };
}

async function updateRegistration(
  api: Api,
  registered: PushDevice | undefined,
  device: PushDevice | undefined,
): Promise<void> {
  if (registered && !device) await api.DELETE('/me/push-device');
  if (device && (!registered || registered.token !== device.token)) await api.PUT('/me/push-device', { body: device });
}
