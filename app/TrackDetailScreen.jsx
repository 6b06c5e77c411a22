import { useDeferredValue, useRef, useState } from 'react';
import { EmptyState, Page, Pending } from '../components/index.js';
import { GapNotice } from '../components/tracks/GapNotice.jsx';
import { MarkedSlope } from '../components/tracks/MarkedSlope.jsx';
import { Recalculate } from '../components/tracks/Recalculate.jsx';
import { SlopeList } from '../components/tracks/SlopeList.jsx';
import { SlopesCard } from '../components/tracks/SlopesCard.jsx';
import { TrackActions } from '../components/tracks/TrackActions.jsx';
import { TrackPath } from '../components/tracks/TrackPath.jsx';
import { TrackStats } from '../components/tracks/TrackStats.jsx';
import { TrackSummary } from '../components/tracks/TrackSummary.jsx';
import { TrackTitle } from '../components/tracks/TrackTitle.jsx';
import { SLOPE_FIGURES } from '../components/tracks/slopeWords.js';
import { useTrack, useTrackOverview } from '../hooks/index.js';

const FIGURES = ['Distance', 'Duration', 'Ascent', 'Descent'];

function TrackDetail({ track }) {
  const { data: overview, ...loading } = useTrackOverview(track);
  const [markedIndex, setMarkedIndex] = useState(null);
  const page = useRef(null);
  const slopes = overview?.slopes ?? [];
  const marked = slopes[markedIndex];
  // The cards are out of sight at first, so they wait for the path.
  const showsCards = useDeferredValue(Boolean(overview ?? loading.problem), false);

  function showSlope(index) {
    setMarkedIndex(index);
    page.current.scrollTo({ y: 0 });
  }

  const top = (
    <>
      {!marked && <TrackTitle track={track} />}
      {marked && <MarkedSlope slopes={slopes} index={markedIndex} onMark={setMarkedIndex} />}
      <TrackSummary of={marked ?? track} labels={marked ? SLOPE_FIGURES : FIGURES} />
      <TrackPath track={track} overview={overview} marked={marked} {...loading} />
    </>
  );

  if (!showsCards) return <Page ref={page} top={top} />;
  return (
    <Page ref={page} top={top}>
      {!track.release && <Recalculate track={track} />}
      {slopes.length > 0 && <SlopesCard slopes={slopes} />}
      {slopes.length > 0 && <SlopeList slopes={slopes} onMark={showSlope} />}
      <TrackStats track={track} />
      <GapNotice track={track} />
      <TrackActions track={track} />
    </Page>
  );
}

export function TrackDetailScreen({ route }) {
  const { data: track, ...loading } = useTrack(route.params.trackId);
  if (track === undefined) return <Pending what="the track" {...loading} />;
  if (track === null) return <EmptyState icon="trash-2" text="This track has been deleted." />;
  // A trim or a recalculation is a new path, so nothing drawn from the old one is kept.
  const pathKey = [track.pointsFrom, track.startedAt, track.endedAt].join();
  return <TrackDetail key={pathKey} track={track} />;
}
