import { useShow } from '../../hooks/index.js';
import { formatStart } from '../../utils/format.js';
import { ListRow } from '../index.js';

/** A track in one row, with what tells it from another of the same name. */
export function TrackLink({ track, ...row }) {
  const show = useShow();
  const distance = show('distance', track.distanceM).replace(' ', '\u00a0');
  return <ListRow label={track.name} note={`${formatStart(track)} · ${distance}`} {...row} />;
}
