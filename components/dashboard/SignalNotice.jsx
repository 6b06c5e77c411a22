import { useLocationProblem, useReading } from '../../hooks/index.js';
import { Notice } from '../index.js';

const WEAK = { title: 'GPS signal too weak to record', text: 'Move out into the open.' };
const LOST = { title: 'GPS signal lost', text: 'Your track goes on when it is back.' };
const KEPT = 'Your track is kept, and goes on once location is back.';

/** Why no points are, or would be, recorded. Before a track, Start itself tells all but one cause. */
export function SignalNotice({ isRecording }) {
  const problem = useLocationProblem();
  const signal = useReading(isRecording ? 'signal' : 'startSignal');
  if (problem) return isRecording && <Notice title={problem.message} text={KEPT} />;
  if (signal === 'none') return isRecording && <Notice {...LOST} />;
  return signal === 'weak' && <Notice {...WEAK} />;
}
