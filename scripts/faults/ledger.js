import { range } from 'd3-array';
import { SECOND_MS } from '../../utils/time.js';
import { numberOfFix } from './numberedFixes.js';

/** What the lives have promised, to be held against what each kill left in the file. */
export function createLedger() {
  const owedFixes = new Set();
  // A saved track's content as first seen, or null until then.
  const owedTracks = new Map();
  // The trims that each track may have: two, if a kill cut a trim short.
  const owedTrims = new Map();
  // Tracks that a damaged page took fixes from, so that their journals no longer explain them.
  const damagedKeys = new Set();
  let lastSeen = new Map();
  let nextFix = 0;
  const totals = {
    fixes: 0,
    saves: 0,
    trims: 0,
    deletions: 0,
    fixesOnDamagedPages: 0,
    maxUnacknowledgedS: 0,
  };

  function acknowledge({ first, count }, waitedMs) {
    for (const number of range(first, first + count)) owedFixes.add(number);
    totals.fixes += count;
    if (count > 1) return;
    // At one fix a second: the second that this fix covers, and those that pass while it waits.
    totals.maxUnacknowledgedS = Math.max(totals.maxUnacknowledgedS, 1 + waitedMs / SECOND_MS);
  }

  function release(trackKey) {
    owedTracks.delete(trackKey);
    for (const number of lastSeen.get(trackKey).fixes) owedFixes.delete(number);
    totals.deletions += 1;
  }

  function* faultsOfTracks(tracks) {
    for (const [key, content] of owedTracks) {
      const track = tracks.get(key);
      if (!track?.isSaved) yield ['lost', `saved track ${key} is missing`];
      else if (content && content !== track.content && !damagedKeys.has(key)) {
        yield ['halfWritten', `track ${key} changed`];
      }
    }
    for (const [key, { isSaved, content, trim, matchesJournal }] of tracks) {
      const isTrimOwed = (owedTrims.get(key) ?? [null]).some((owed) => owed?.fromS === trim?.fromS);
      if (!damagedKeys.has(key) && !matchesJournal)
        yield ['halfWritten', `track ${key} has the wrong points`];
      if (!damagedKeys.has(key) && !isTrimOwed) yield ['lost', `track ${key} has lost its trim`];
      owedTrims.set(key, [trim]);
      if (!isSaved) continue;
      if (!owedTracks.get(key)) totals.saves += 1;
      owedTracks.set(key, content);
    }
  }

  function* faultsOfFixes(tracks) {
    const stored = new Set();
    for (const number of [...tracks.values()].flatMap(({ fixes }) => fixes)) {
      if (stored.has(number)) yield ['doubled', `fix ${number} is stored twice`];
      stored.add(number);
    }
    for (const number of owedFixes) {
      if (!stored.has(number)) yield ['lost', `acknowledged fix ${number} is missing`];
    }
  }

  return {
    totals,

    /** Where the next life takes over. It trims and deletes only tracks that have been audited. */
    standing: () => ({
      nextFix,
      savedKeys: [...owedTracks.keys()],
      unfinishedFixes:
        [...lastSeen.values()].findLast(({ isSaved }) => !isSaved)?.fixes.length ?? null,
    }),

    /** Takes in the journal rows that can no longer be read from the file. */
    forgive(rows) {
      for (const row of rows) {
        owedFixes.delete(numberOfFix(row));
        damagedKeys.add(row.trackKey);
      }
      totals.fixesOnDamagedPages += rows.length;
    },

    /** Takes in a life's reports and the survey after it. Yields `[kind, description]` faults. */
    *audit(events, { tracks, flaws }) {
      for (const { offered, acknowledged, waitedMs, saved, deleting, deleted, ...rest } of events) {
        const { trimming, trimmed } = rest;
        if (trimming) owedTrims.get(trimming.key).push(trimming.part);
        if (trimmed) owedTrims.set(trimmed.key, [trimmed.part]);
        if (trimmed) totals.trims += 1;
        if (offered) nextFix = offered.first + offered.count;
        if (acknowledged) acknowledge(acknowledged, waitedMs);
        if (saved && !owedTracks.has(saved)) owedTracks.set(saved, null);
        // A deletion that the kill cut short may have happened or not, but wholly.
        if (deleting && !tracks.has(deleting)) release(deleting);
        if (tracks.has(deleted)) yield ['halfWritten', `deleted track ${deleted} is back`];
      }
      for (const flaw of flaws) yield ['halfWritten', flaw];
      yield* faultsOfTracks(tracks);
      yield* faultsOfFixes(tracks);
      lastSeen = tracks;
    },
  };
}
