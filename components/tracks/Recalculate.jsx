import { useState } from 'react';
import { recalculateTrack } from '../../commands/index.js';
import { Card } from '../Card.jsx';
import { ConfirmDialog } from '../ConfirmDialog.jsx';
import { PillButton } from '../PillButton.jsx';
import { Typography } from '../Typography.jsx';

/** For a track that an earlier release saved. */
export function Recalculate({ track }) {
  const [isAsking, setIsAsking] = useState(false);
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
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title="Recalculate this track?"
          text="Its path and figures are worked out again from what the phone recorded. Its name and any trim stay. The old figures cannot be brought back."
          choices={[{ label: 'Replace the figures', icon: 'refresh-cw', onPress: recalculate }]}
          onDismiss={() => setIsAsking(false)}
        />
      )}
    </Card>
  );
}
