import { RECORD_DEFAULTS } from '@/src/lib/model/records';
import { parseRecord } from '@/src/lib/model/recordSchemas';
import localSampleV1 from '@/tests/fixtures/formats/local-v1.json';
import { SimulatedDevice } from '@/tests/simulation/simulatedDevice';
import { expectSampleContent } from '@/tests/support/formatSamples';

import { createSyncFixture } from './syncFixture';

describe.each([{ version: 1, sample: localSampleV1 }])('local format $version', ({ sample }) => {
  async function launchWithRows(keyPart: string, isOnline: boolean) {
    const sync = await createSyncFixture();
    const device = new SimulatedDevice();
    for (const [key, row] of Object.entries(sample)) {
      if (key.includes(keyPart)) device.rows.set(key, JSON.stringify(row));
    }
    return { sync, owner: await sync.launchClient('owner', { device, isOnline }) };
  }

  test('opens its copy of a map offline', async () => {
    const { owner } = await launchWithRows('/copies/', false);
    expect(owner.status).toMatchObject({ phase: 'ready', role: 'owner', map: { title: 'Plan' } });
    expectSampleContent(owner.document);
  });

  test('replays its queues', async () => {
    const { sync, owner } = await launchWithRows('/queues/', true);
    expect(await sync.readServerLines()).toEqual(['Plan', '  A', '  Budget', '    Catering']);
    expect(await sync.readServerLines('map2')).toEqual(['Trip']);
    expect(owner.document.getTopic('B').links).toEqual(['https://example.com/budget']);
    expect(owner.status).toMatchObject({ pendingCount: 0, map: { title: 'Offsite' } });
  });

  test('lists its recovered edits', async () => {
    const { owner } = await launchWithRows('/recovered/', false);
    expect(owner.engine.getRecoveredEdits()).toMatchObject([
      { mapTitle: 'Launch', reason: 'access-lost', changes: [{ fields: { text: 'Spring launch' } }] },
    ]);
  });
});

describe('parseRecord', () => {
  test.each(Object.keys(RECORD_DEFAULTS))('gives an empty document of %s its defaults', (entity) => {
    expect(parseRecord(entity, 'id1', {})).toEqual({ id: 'id1', ...RECORD_DEFAULTS[entity] });
  });

  test('replaces malformed fields and keeps the others', () => {
    const data = {
      text: 'Kept',
      shape: 'cloud',
      order: NaN,
      fillColor: 'red',
      links: ['https://example.com', 7],
      note: {},
    };
    expect(parseRecord('topics', 'A', data)).toMatchObject({
      text: 'Kept',
      shape: 'cloud',
      order: 0,
      fillColor: null,
      links: ['https://example.com'],
      note: '',
    });
  });
});
