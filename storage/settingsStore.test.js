import * as fc from 'fast-check';
import { DEFAULT_SETTINGS, createSettings } from './settingsStore.js';

async function load(getItem) {
  const settings = createSettings({ keyValues: { getItem } });
  await settings.load();
  return settings.state.getState();
}

test('what is changed is loaded', async () => {
  const setItem = jest.fn();
  const changes = { speedUnit: 'mph', backgroundTracking: false };
  await createSettings({ keyValues: { setItem } }).change(changes);
  expect(await load(async () => setItem.mock.lastCall[1])).toEqual({
    ...DEFAULT_SETTINGS,
    ...changes,
  });
});

test.each([null, '', '{"speedUnit":"mp', '\0\0\0', 'null', '7', '[]', '"mph"'])(
  'the stored text %j gives the defaults',
  async (text) => expect(await load(async () => text)).toEqual(DEFAULT_SETTINGS),
);

test('storage that cannot be read gives the defaults', async () => {
  expect(await load(() => Promise.reject(new Error('gone')))).toEqual(DEFAULT_SETTINGS);
});

test('a damaged or unknown setting does not cost the others their values', async () => {
  const names = [...Object.keys(DEFAULT_SETTINGS), 'theme'].filter((name) => name !== 'speedUnit');
  const damage = fc.oneof(fc.integer(), fc.constantFrom(null, 'true', 'yards', [true], {}));
  await fc.assert(
    fc.asyncProperty(fc.dictionary(fc.constantFrom(...names), damage), async (damaged) => {
      const text = JSON.stringify({ ...damaged, speedUnit: 'mph' });
      expect(await load(async () => text)).toEqual({ ...DEFAULT_SETTINGS, speedUnit: 'mph' });
    }),
    { seed: 42 },
  );
});
