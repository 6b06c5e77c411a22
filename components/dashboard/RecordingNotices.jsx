import {
  useIsTaskUnavailable,
  useLocationProblem,
  useSettings,
  useSignal,
  useStartSignal,
} from '../../hooks/index.js';
import { Notice } from '../Notice.jsx';
import { Typography } from '../Typography.jsx';

const WEAK = { title: 'GPS signal too weak to record', text: 'Move out into the open.' };

/** Start needs less of a signal than a track's points do. */
export function StartNotice() {
  const problem = useLocationProblem();
  return useStartSignal() === 'weak' && !problem ? <Notice {...WEAK} /> : null;
}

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
    <Notice {...WEAK} />
  ) : (
    <Notice title="GPS signal lost" text="Your track goes on when it is back." />
  );
}

export function RecordingNotices() {
  const { backgroundTracking } = useSettings();
  const isForegroundOnly = useIsTaskUnavailable() || !backgroundTracking;
  return (
    <>
      <SignalNotice />
      {isForegroundOnly && (
        <Typography variant="caption" tone="onDark" className="text-center">
          Recording pauses if you leave or lock the screen.
        </Typography>
      )}
    </>
  );
}
