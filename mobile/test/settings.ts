import { openTab, pressControl } from './renderApp';

/** Opens Settings and presses the control with this name. */
export async function openSetting(name: string | RegExp) {
  await openTab('More');
  await pressControl(/^Settings/);
  await pressControl(name);
}
