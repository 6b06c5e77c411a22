import { openRecorder } from '../../commands/index.js';
import { useLoaded, useRecorder } from '../../hooks/index.js';
import { Pending } from '../Pending.jsx';
import { LiveTrackCard } from './LiveTrackCard.jsx';
import { RecordingNotices, StartNotice } from './RecordingNotices.jsx';
import { StorageNotices } from './StorageNotices.jsx';
import { UnfinishedTrack } from './UnfinishedTrack.jsx';

/** The track under way, or the one that waits to be resumed or saved. */
function CurrentTrack() {
  const opening = useLoaded(openRecorder);
  const phase = useRecorder((state) => state.phase);
  if (opening.problem) return <Pending what="your tracks" className="" {...opening} />;
  if (phase === 'interrupted') return <UnfinishedTrack />;
  if (phase === 'idle') return <StartNotice />;
  if (phase === 'closed') return null;
  return (
    <>
      <LiveTrackCard />
      {phase === 'recording' && <RecordingNotices />}
    </>
  );
}

export function RecordingPanel() {
  return (
    <>
      <StorageNotices />
      <CurrentTrack />
    </>
  );
}
