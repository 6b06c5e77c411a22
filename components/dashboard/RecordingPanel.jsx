import { openRecorder } from '../../commands/index.js';
import { useIsTaskUnavailable, useLoaded, useRecorder, useSettings } from '../../hooks/index.js';
import { Pending, Typography } from '../index.js';
import { LiveTrackCard } from './LiveTrackCard.jsx';
import { SignalNotice } from './SignalNotice.jsx';
import { UnfinishedTrack } from './UnfinishedTrack.jsx';

/** The track under way, or the one that waits to be resumed or saved. */
export function RecordingPanel() {
  const opening = useLoaded(openRecorder);
  const phase = useRecorder((state) => state.phase);
  const { backgroundTracking } = useSettings();
  const isForegroundOnly = useIsTaskUnavailable() || !backgroundTracking;
  if (opening.problem) return <Pending what="your tracks" className="" {...opening} />;
  if (phase === 'interrupted') return <UnfinishedTrack />;
  if (phase === 'idle') return <SignalNotice />;
  if (phase === 'closed') return null;
  return (
    <>
      <LiveTrackCard />
      {phase === 'recording' && <SignalNotice isRecording />}
      {phase === 'recording' && isForegroundOnly && (
        <Typography variant="caption" tone="on-dark" className="text-center">
          Recording pauses if you leave or lock the screen.
        </Typography>
      )}
    </>
  );
}
