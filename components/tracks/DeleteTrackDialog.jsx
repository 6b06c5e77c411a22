import { deleteTrack, storageFailure } from '../../commands/index.js';
import { ConfirmDialog } from '../ConfirmDialog.jsx';

export function DeleteTrackDialog({ track, onDeleted, onDismiss }) {
  const remove = () =>
    deleteTrack(track).then(onDeleted, storageFailure('The track was not deleted'));
  return (
    <ConfirmDialog
      title="Delete this track?"
      text={`“${track.name}” and its points will be deleted. This cannot be undone.`}
      choices={[{ label: 'Delete', icon: 'trash-2', look: 'danger', onPress: remove }]}
      onDismiss={onDismiss}
    />
  );
}
