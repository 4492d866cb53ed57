import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '@/App';
import { SESSION_STORAGE_KEY } from '@/store/sessionStore';
import { parseCalendarDate } from '@/utils/dates';

import { buildSession } from './factories';
import { createFakeServices, type FakeServices } from './fakeServices';
import { InMemoryServer } from './server/InMemoryServer';

interface RenderOptions {
  /** Records that the server starts with, by collection path. */
  records?: Record<string, { id: string }[]>;
  isSignedIn?: boolean;
  server?: InMemoryServer;
}

/** Renders the whole app, with every provider, on fake services and the in-memory server. */
export async function renderApp({
  records = {},
  isSignedIn = true,
  server = new InMemoryServer(),
}: RenderOptions = {}) {
  Object.entries(records).forEach(([path, items]) => items.forEach((item) => server.putRecord(path, item)));
  const services = createFakeServices(server);
  if (isSignedIn) await services.secureStore.setItem(SESSION_STORAGE_KEY, JSON.stringify(buildSession(server.user)));
  render(<App services={services} />);
  await screen.findAllByRole('heading');
  return { server, services };
}

/** Ends the app's process and starts it again on the same device. */
export async function restartApp(services: FakeServices) {
  screen.unmount();
  render(<App services={services} />);
  await screen.findAllByRole('heading');
}

/** Turns airplane mode off or on. */
export async function setConnection(
  { server, services }: { server: InMemoryServer; services: FakeServices },
  isOnline: boolean,
) {
  server.isReachable = isOnline;
  await act(async () => services.network.subscribe.mock.lastCall?.[0](isOnline));
}

export async function setAppState(appState: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const subscriptions = calls.filter((_call, index) => results[index].value.remove.mock.calls.length === 0);
  await act(async () => subscriptions.forEach(([, listener]) => listener(appState)));
}

/** Presses the topmost control with this name, so a sheet or a dialog wins over the screen under it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => void fireEvent.press(controls[controls.length - 1]));
}

export async function openTab(label: string) {
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${label} tab`)));
}

export async function fillField(label: string, value: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, value));
}

export async function pickDate(services: FakeServices, label: string, date: string) {
  services.datePicker.openDialog.mockImplementationOnce((_options, onSelect) => onSelect(parseCalendarDate(date)));
  await pressControl(new RegExp(`^${label.replace(/[()]/g, '\\$&')}: `));
}
