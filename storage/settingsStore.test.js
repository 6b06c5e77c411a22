import * as fc from 'fast-check';
import { DEFAULT_SETTINGS, createSettingsStore } from './settingsStore.js';

function storeHolding(text) {
  const values = new Map([['settings', text]]);
  const keyValues = {
    getItem: async (key) => values.get(key),
    setItem: async (key, value) => void values.set(key, value),
  };
  return createSettingsStore(keyValues, 'settings');
}

test('what is saved is loaded', async () => {
  const store = storeHolding(null);
  const settings = { ...DEFAULT_SETTINGS, speedUnit: 'mph', backgroundTracking: false };
  await store.save(settings);
  expect(await store.load()).toEqual(settings);
});

test.each([null, '', '{"speedUnit":"mp', '\0\0\0', 'null', '7', '[]', '"mph"'])(
  'the stored text %j gives the defaults',
  async (text) => expect(await storeHolding(text).load()).toEqual(DEFAULT_SETTINGS),
);

test('storage that cannot be read gives the defaults', async () => {
  const store = createSettingsStore({ getItem: () => Promise.reject(new Error('gone')) }, 'key');
  expect(await store.load()).toEqual(DEFAULT_SETTINGS);
});

test('a damaged or unknown setting does not cost the others their values', async () => {
  const names = [...Object.keys(DEFAULT_SETTINGS), 'theme'].filter((name) => name !== 'speedUnit');
  const damage = fc.oneof(fc.integer(), fc.constantFrom(null, 'true', 'yards', [true], {}));
  await fc.assert(
    fc.asyncProperty(fc.dictionary(fc.constantFrom(...names), damage), async (damaged) => {
      const store = storeHolding(JSON.stringify({ ...damaged, speedUnit: 'mph' }));
      expect(await store.load()).toEqual({ ...DEFAULT_SETTINGS, speedUnit: 'mph' });
    }),
    { seed: 42 },
  );
});
