import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { memo } from 'react';
import { useShow } from '../../hooks/index.js';
import { MAX_SPEED_MPS } from '../../recording/limits.js';
import { UNKNOWN, formatDuration } from '../../utils/format.js';
import { Card, FigureRow, Typography } from '../index.js';

const HEIGHT_SOURCES = { barometer: 'Barometer', gps: 'GPS alone', both: 'Barometer, GPS' };
const HEIGHT_NOTES = {
  gps: 'Ascent and descent by GPS alone are rough.',
  both: 'Part of this track had GPS heights alone, which make ascent and descent rougher.',
};

const FigureCard = ({ title, figures, note }) => (
  <Card title={title}>
    <FigureRow inColumns figures={figures} />
    {Boolean(note) && <Typography variant="note">{note}</Typography>}
  </Card>
);

/** Why the duration is not the time from Start to Stop. */
function timeNote({ whole, startedAt, endedAt, durationS }) {
  const pausedS = differenceInSeconds(endedAt, startedAt) - durationS;
  return [
    pausedS >= 1 &&
      `Not recording for ${formatDuration(pausedS)} in between, which is left out of the figures.`,
    whole && `Trimmed from ${formatDuration(whole.durationS)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export const TrackStats = memo(function TrackStats({ track }) {
  const show = useShow();
  const clockFormat = isSameDay(track.startedAt, track.endedAt) ? 'HH:mm' : 'd MMM, HH:mm';
  return (
    <>
      <FigureCard
        title="Time"
        figures={{
          'Moving time': formatDuration(track.movingS),
          // Rounded as shown, so that the two add up to the duration.
          'Time stopped': formatDuration(Math.round(track.durationS) - Math.round(track.movingS)),
          Started: format(track.startedAt, clockFormat),
          Ended: format(track.endedAt, clockFormat),
        }}
        note={timeNote(track)}
      />
      <FigureCard
        title="Speed"
        figures={{
          'Moving speed': show('speed', track.distanceM / track.movingS),
          'Average speed': show('speed', track.avgSpeedMs),
          'Max speed': track.hasDiscardedSpeeds
            ? `over ${show('speed', MAX_SPEED_MPS)}`
            : show('speed', track.maxSpeedMs),
          'Min speed': show('speed', track.minSpeedMs),
        }}
      />
      <FigureCard
        title="Altitude"
        figures={{
          'Max altitude': show('altitude', track.maxAltM),
          'Min altitude': show('altitude', track.minAltM),
          'Average altitude': show('altitude', track.avgAltM),
          'Heights from': HEIGHT_SOURCES[track.heightSource] ?? UNKNOWN,
        }}
        note={HEIGHT_NOTES[track.heightSource]}
      />
    </>
  );
});
