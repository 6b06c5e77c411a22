/** @react-native-async-storage/async-storage. */
export function createAsyncStorage({ system }) {
  const items = new Map();
  return {
    items,
    modules: () => ({
      '@react-native-async-storage/async-storage': {
        default: {
          getItem: async (key) => items.get(key) ?? null,
          async setItem(key, text) {
            if (system.isDiskFull)
              throw new Error('database or disk is full (code 13 SQLITE_FULL)');
            items.set(key, text);
          },
        },
      },
    }),
  };
}
