/**
 * All of the job's statements take effect, or none. Any write outlives a kill. A synced one, the
 * default, waits for the disk, so that it and all before it outlive a power cut too.
 */
export async function transact(sql, job, { isSynced = true } = {}) {
  await sql.execAsync(`PRAGMA synchronous = ${isSynced ? 'FULL' : 'NORMAL'}; BEGIN`);
  try {
    const result = await job(sql);
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    // A full disk has already rolled back, and the first error is the one that explains.
    await sql.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

/** Runs `job` on a connection of its own to one of the `files`, and closes it. */
export async function withConnection(files, suffix, job) {
  const connection = await files.connect(suffix);
  return job(connection).finally(() => connection.closeAsync());
}
