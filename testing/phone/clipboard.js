/** expo-clipboard. */
export function createClipboard() {
  const clipboard = {
    text: '',
    modules: () => ({
      'expo-clipboard': {
        async setStringAsync(text) {
          clipboard.text = text;
          return true;
        },
      },
    }),
  };
  return clipboard;
}
