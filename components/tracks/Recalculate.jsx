import { useState } from 'react';
import { ask, recalculateTrack } from '../../commands/index.js';
import { Card, PillButton, Typography } from '../index.js';

const QUESTION = {
  title: 'Recalculate this track?',
  text: 'Its path and figures are worked out again from what the phone recorded. Its name and any trim stay. The old figures cannot be brought back.',
};
const REPLACE = { label: 'Replace the figures', icon: 'refresh-cw' };

/** For a track that an earlier release saved. */
export function Recalculate({ track }) {
  const [percent, setPercent] = useState(null);

  async function recalculate() {
    setPercent(0);
    await recalculateTrack(track, (share) => setPercent(Math.floor(100 * share)));
    setPercent(null);
  }

  return (
    <Card>
      <Typography variant="note">
        An earlier version of the app saved this track. This version measures lifts, runs and rests
        better.
      </Typography>
      <PillButton
        label={percent === null ? 'Recalculate' : `Recalculating… ${percent}%`}
        icon="refresh-cw"
        look="soft"
        isBusy={percent !== null}
        onPress={() => ask({ ...QUESTION, choices: [{ ...REPLACE, onPress: recalculate }] })}
      />
    </Card>
  );
}
