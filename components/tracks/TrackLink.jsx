import { useSettings } from '../../hooks/index.js';
import { formatMeasure, formatStart } from '../../utils/format.js';
import { ListRow } from '../ListRow.jsx';

/** A track in one row, with what tells it from another of the same name. */
export function TrackLink({ track, ...row }) {
  const distance = formatMeasure('distance', track.distanceM, useSettings());
  return <ListRow label={track.name} note={`${formatStart(track)} · ${distance}`} {...row} />;
}
