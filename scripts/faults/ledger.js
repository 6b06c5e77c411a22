import { range } from 'd3-array';
import { SECOND_MS } from '../../utils/time.js';

/** What the lives have promised, to be held against what each kill left in the file. */
export function createLedger() {
  const owedFixes = new Set();
  // A saved track's content as first seen, or null until then.
  const owedTracks = new Map();
  let lastSeen = new Map();
  let nextFix = 0;
  const totals = { fixes: 0, saves: 0, deletions: 0, maxUnacknowledgedS: 0 };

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
      else if (content && content !== track.content) yield ['halfWritten', `track ${key} changed`];
    }
    for (const [key, { isSaved, content }] of tracks) {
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

    /** Where the next life takes over. It deletes only tracks that have been audited. */
    standing: () => ({
      nextFix,
      savedKeys: [...owedTracks.keys()],
      unfinishedFixes:
        [...lastSeen.values()].findLast(({ isSaved }) => !isSaved)?.fixes.length ?? null,
    }),

    /** Takes in a life's reports and the survey after it. Yields `[kind, description]` faults. */
    *audit(events, { tracks, flaws }) {
      for (const { offered, acknowledged, waitedMs, saved, deleting, deleted } of events) {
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
