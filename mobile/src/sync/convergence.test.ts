import { createHash, randomUUID } from 'node:crypto';

import { HttpError } from '@/api/errors';
import { LastWriteWinsServer } from '@test/sync/LastWriteWinsServer';
import { startDevice } from '@test/sync/TestDevice';

import { isConflict } from './queue/queuedWrite';

const SEEDS = Array.from({ length: 30 }, (_, index) => index + 1);
const STEP_COUNT = 80;
const STEPS = ['add', ...Array(5).fill('edit'), 'delete', 'disconnect', 'loseReplies', 'reconnect', 'restart'];

interface Edit {
  id: string;
  /** Unique to the edit. */
  title: string;
  baseTitle?: string;
  deviceIndex: number;
}

/** Returns a function that picks from a list, in a sequence that depends only on `seed`. */
function createPicker(seed: number) {
  let drawCount = 0;
  return <Item>(items: readonly Item[]) =>
    items[createHash('sha256').update(`${seed}:${drawCount++}`).digest().readUInt32BE() % items.length];
}

/** Runs random steps on two devices, then reconnects both. */
async function runSimulation(seed: number) {
  const pickItem = createPicker(seed);
  const server = new LastWriteWinsServer();
  const devices = [
    await startDevice(server),
    await startDevice(server, { clockSkewMs: pickItem([0, 2000, -2000, 7_200_000]) }),
  ];
  const acceptedEdits: Edit[] = [];

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const device = pickItem(devices);
    const step = pickItem(STEPS);
    // Only the two oldest records are edited, so that the devices collide often.
    const base = step === 'add' ? undefined : pickItem(device.listCredentials().slice(0, 2));
    if (step === 'add' || step === 'edit') {
      const edit = { id: base?.id ?? randomUUID(), title: `Edit ${stepIndex}` };
      await device.saveCredential(edit).then(
        () => acceptedEdits.push({ ...edit, baseTitle: base?.title, deviceIndex: devices.indexOf(device) }),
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
  return {
    server,
    acceptedEdits,
    wallets: devices.map((device) => device.listCredentials()),
    writes: devices.flatMap((device) => device.writes),
  };
}

/** Reports whether a user replaced `edit` knowingly: on the device that made it, or by editing that very version. */
function isSupersededBy(edit: Edit, later: Edit) {
  return later.id === edit.id && (later.deviceIndex === edit.deviceIndex || later.baseTitle === edit.title);
}

describe.each(SEEDS)('two devices with seed %i', (seed) => {
  let outcome: Awaited<ReturnType<typeof runSimulation>>;

  beforeAll(async () => {
    outcome = await runSimulation(seed);
  });

  it('converge on the server’s records', () => {
    const expected = outcome.server.listCredentials();

    expect(outcome.wallets).toEqual([expected, expected]);
    expect(outcome.writes.filter((write) => !isConflict(write))).toEqual([]);
  });

  it('apply every edit or show it as overwritten', () => {
    const { server, acceptedEdits, writes } = outcome;
    const visibleTitles = [...server.listCredentials(), ...writes.map((write) => write.values)].map(
      ({ title }) => title,
    );

    const lostEdits = acceptedEdits.filter((edit, index) => {
      const isReplaced =
        server.deletedIds.has(edit.id) || acceptedEdits.slice(index + 1).some((later) => isSupersededBy(edit, later));
      return !visibleTitles.includes(edit.title) && !(isReplaced && server.appliedTitles.includes(edit.title));
    });

    expect(lostEdits).toEqual([]);
  });
});
