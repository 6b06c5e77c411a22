import { useIsFresh, useMotionProblem, useWeather } from '../../hooks/index.js';
import { formatDateTime } from '../../utils/format.js';
import { Notice, ProblemNotice } from '../index.js';

/** What keeps the pressure from being read or stored. */
export function LogNotices() {
  const [problem, isFresh] = [useMotionProblem(), useIsFresh('pressure')];
  const { lastReadingMs, writeFailed } = useWeather();
  const stoppedAt = !isFresh && lastReadingMs && formatDateTime(lastReadingMs);
  return (
    <>
      {problem && <ProblemNotice {...problem} />}
      {stoppedAt && <Notice title={`No readings since ${stoppedAt}`} />}
      {writeFailed && (
        <Notice title="History is not being stored" text="Check that the phone has free space." />
      )}
    </>
  );
}
