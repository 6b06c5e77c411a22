import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { memo } from 'react';
import { useShow } from '../../hooks/index.js';
import { formatDuration } from '../../utils/format.js';
import { Card, FigureRow, Typography } from '../index.js';
import { figuresOf } from './figures.js';

const CARDS = {
  Time: ['Moving time', 'Time stopped', 'Started', 'Ended'],
  Speed: ['Moving speed', 'Average speed', 'Max speed', 'Min speed'],
  Altitude: ['Max altitude', 'Min altitude', 'Average altitude', 'Heights from'],
};
const HEIGHT_NOTES = {
  gps: 'Ascent and descent by GPS alone are rough.',
  both: 'Part of this track had GPS heights alone, which make ascent and descent rougher.',
};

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
  const notes = { Time: timeNote(track), Altitude: HEIGHT_NOTES[track.heightSource] };
  return Object.entries(CARDS).map(([title, labels]) => (
    <Card key={title} title={title}>
      <FigureRow inColumns figures={figuresOf(track, labels, show)} />
      {Boolean(notes[title]) && <Typography variant="note">{notes[title]}</Typography>}
    </Card>
  ));
});
