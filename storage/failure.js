const says = (pattern) => (error) => pattern.test(String(error?.message));

export const isDamage = says(/not a database|malformed(?! JSON)/i);
/** Outside the main file, SQLite reports a full disk as a failure to open or to write. */
export const mayBeFullDisk = says(/disk is full|no space|disk I\/O error|(unable to|not) open/i);

/** Null if it fails for any reason but a lack of room: noise in a file can cause any error. */
export const unlessUnreadable = (reading) =>
  reading.catch((error) => (mayBeFullDisk(error) ? Promise.reject(error) : null));

/** Why storage refused, and what the user can do about it. Any other error speaks for itself. */
export function explainFailure(error) {
  const message = String(error?.message);
  if (/disk is full|no space/i.test(message)) return 'Storage is full. Free up some space.';
  if (/locked|busy/i.test(message)) return 'Storage is busy. Wait a moment.';
  if (isDamage(error)) return 'The file that holds your tracks is damaged.';
  if (/VFS state|Access Handle/i.test(message))
    return 'The app is open in another tab. Close it, and reload this one.';
  return message;
}
