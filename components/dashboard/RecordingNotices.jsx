import {
  useIsTaskUnavailable,
  useLocationProblem,
  useSettings,
  useSignal,
  useWriteProblem,
} from '../../hooks/index.js';
import { Notice } from '../Notice.jsx';
import { Typography } from '../Typography.jsx';

function SignalNotice() {
  const problem = useLocationProblem();
  const signal = useSignal();
  if (problem) {
    return (
      <Notice
        title={problem.message}
        text="Your track is kept, and goes on once location is back."
      />
    );
  }
  if (signal === 'good') return null;
  return signal === 'weak' ? (
    <Notice title="GPS signal too weak to record" text="Move into the open, away from buildings." />
  ) : (
    <Notice title="GPS signal lost" text="Your track goes on once the signal is back." />
  );
}

export function RecordingNotices() {
  const writeProblem = useWriteProblem();
  const { backgroundTracking } = useSettings();
  const isForegroundOnly = useIsTaskUnavailable() || !backgroundTracking;
  return (
    <>
      {writeProblem && (
        <Notice
          title="Your track is not being stored"
          text={`${writeProblem} New points are held in memory until they can be written.`}
        />
      )}
      <SignalNotice />
      {isForegroundOnly && (
        <Typography variant="note" tone="onDark" className="text-center">
          Recording stops when you leave the app or lock the screen.
        </Typography>
      )}
    </>
  );
}
