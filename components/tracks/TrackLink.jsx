import { useSettings } from '../../hooks/index.js';
import { formatDateTime, formatMeasure } from '../../utils/format.js';
import { ListRow } from '../ListRow.jsx';

/** A track in one row, with what tells it from another of the same name. */
export function TrackLink({ track, ...row }) {
  const distance = formatMeasure('distance', track.distanceM, useSettings());
  const date = formatDateTime(track.startedAt);
  const facts = [track.name === date ? track.placeName : date, distance];
  return <ListRow label={track.name} note={facts.filter(Boolean).join(' · ')} {...row} />;
}
