import { useIsFresh, useMotionProblem, useWeather } from '../../hooks/index.js';
import { formatDateTime } from '../../utils/format.js';
import { Notice, ProblemNotice } from '../index.js';

function NoReadings() {
  const lastMs = useWeather('lastReadingMs');
  return lastMs !== null && <Notice title={`No readings since ${formatDateTime(lastMs)}`} />;
}

/** What keeps the pressure from being read or stored. */
export function LogNotices() {
  const [problem, isFresh] = [useMotionProblem(), useIsFresh('pressure')];
  const writeFailed = useWeather('writeFailed');
  return (
    <>
      {problem && <ProblemNotice {...problem} />}
      {!isFresh && <NoReadings />}
      {writeFailed && (
        <Notice title="History is not being stored" text="Check that the phone has free space." />
      )}
    </>
  );
}
