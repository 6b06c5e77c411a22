import { useState } from 'react';
import { resumeRecording, useRecorder, useSaveTrack, useSettings } from '../../hooks/index.js';
import { formatDuration, formatMeasure } from '../../utils/format.js';
import { ConfirmDialog } from '../ConfirmDialog.jsx';
import { Notice } from '../Notice.jsx';
import { PillButton } from '../PillButton.jsx';

/** Offers Resume or Save. Once the offer is dismissed, a card keeps the track in sight. */
export function UnfinishedTrack() {
  const { trackName, distanceM, elapsedS, hasSaveFailed } = useRecorder();
  const [isOffering, setIsOffering] = useState(!hasSaveFailed);
  const settings = useSettings();
  const save = { label: 'Save', icon: 'download', look: 'soft', onPress: useSaveTrack() };
  const distance = formatMeasure('distance', distanceM, settings);
  const soFar = `${distance} in ${formatDuration(elapsedS)}, started ${trackName}.`;

  return isOffering ? (
    <ConfirmDialog
      title="Unfinished track"
      text={`The app was closed while recording. It kept ${soFar}`}
      choices={[{ label: 'Resume', icon: 'play-circle', onPress: resumeRecording }, save]}
      dismissLabel="Decide later"
      onDismiss={() => setIsOffering(false)}
    />
  ) : (
    <Notice icon="pause-circle" title="Unfinished track" text={soFar}>
      <PillButton {...save} look="primary" />
    </Notice>
  );
}
