import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

/** Resolves to false if the user backed out, which only iOS can tell. */
export async function shareText(message) {
  const { action } = await Share.share({ message });
  return action !== Share.dismissedAction;
}

// Through a handle, because on iOS an appending `write` meets a full disk with an uncaught exception.
async function writeChunks(file, chunks) {
  const handle = file.open();
  try {
    for await (const chunk of chunks) handle.writeBytes(new TextEncoder().encode(chunk));
  } finally {
    handle.close();
  }
}

/** The file stays in the cache, because the app that receives it may read it later. */
export async function shareFile({ fileName, mimeType, chunks }, onWritten) {
  const folder = new Directory(Paths.cache, 'exports');
  folder.create({ idempotent: true });
  const file = new File(folder, fileName);
  file.create({ overwrite: true });
  try {
    await writeChunks(file, chunks);
  } catch (error) {
    // Half an export must not be what keeps a recording's disk full.
    file.delete();
    throw error;
  }
  onWritten?.();
  await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
