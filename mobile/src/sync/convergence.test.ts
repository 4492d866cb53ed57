import { createHash, randomUUID } from 'node:crypto';

import { HttpError } from '@/api/errors';
import { LastWriteWinsServer } from '@test/sync/LastWriteWinsServer';
import { startDevice } from '@test/sync/TestDevice';

import { isConflict } from './queue/queuedWrite';

const SEEDS = Array.from({ length: 40 }, (_, index) => index + 1);
const STEP_COUNT = 80;
const STEPS = [
  'add',
  'edit',
  'edit',
  'edit',
  'edit',
  'edit',
  'delete',
  'disconnect',
  'loseReplies',
  'reconnect',
  'restart',
] as const;

/** Returns a function that picks from a list, in a sequence that depends only on `seed`. */
function createPicker(seed: number) {
  let drawCount = 0;
  return <Item>(items: readonly Item[]) =>
    items[createHash('sha256').update(`${seed}:${drawCount++}`).digest().readUInt32BE() % items.length];
}

/** Runs random steps on two devices, then reconnects both. Each edit has a unique title. */
async function runSimulation(seed: number) {
  const pickItem = createPicker(seed);
  const server = new LastWriteWinsServer();
  const devices = [
    await startDevice(server),
    await startDevice(server, { clockSkewMs: pickItem([0, 2000, -2000, 7_200_000]) }),
  ];
  const acceptedEdits: { id: string; title: string; baseTitle?: string }[] = [];

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const device = pickItem(devices);
    const step = pickItem(STEPS);
    // Only the two oldest records are edited, so that the devices collide often.
    const base = step === 'add' ? undefined : pickItem(device.listCredentials().slice(0, 2));
    if (step === 'add' || step === 'edit') {
      const edit = { id: base?.id ?? randomUUID(), title: `Edit ${stepIndex}` };
      await device.saveCredential(edit).then(
        () => acceptedEdits.push({ ...edit, baseTitle: base?.title }),
        (refusal) => expect(refusal).toBeInstanceOf(HttpError),
      );
    }
    if (step === 'delete' && base) await device.deleteCredential(base.id);
    if (step === 'disconnect') device.connection = 'offline';
    if (step === 'loseReplies') device.connection = 'losingReplies';
    if (step === 'reconnect') await device.reconnect();
    if (step === 'restart') await device.restart();
  }
  for (const device of [...devices, ...devices]) await device.reconnect();
  return { server, devices, acceptedEdits };
}

it.each(SEEDS)('converges on two devices with seed %i', async (seed) => {
  const { server, devices } = await runSimulation(seed);

  for (const device of devices) {
    expect(device.writes.filter((write) => !isConflict(write))).toEqual([]);
    expect(device.listCredentials()).toEqual(server.listCredentials());
  }
});

it.each(SEEDS)('applies every edit or shows it as overwritten with seed %i', async (seed) => {
  const { server, devices, acceptedEdits } = await runSimulation(seed);

  const currentTitles = server.listCredentials().map(({ title }) => title);
  const conflictTitles = devices.flatMap(({ writes }) => writes.map((write) => write.values.title));
  const lostEdits = acceptedEdits.filter(({ id, title }) => {
    // A user replaced it on purpose, by editing that very version or by deleting the record.
    const isSuperseded = server.deletedIds.has(id) || acceptedEdits.some(({ baseTitle }) => baseTitle === title);
    const isApplied = currentTitles.includes(title) || (server.appliedTitles.includes(title) && isSuperseded);
    return !isApplied && !conflictTitles.includes(title);
  });
  expect(lostEdits).toEqual([]);
});
