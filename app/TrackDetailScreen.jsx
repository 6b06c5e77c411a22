import { useDeferredValue, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  DeleteTrackDialog,
  EmptyState,
  ExportSheet,
  GapNotice,
  MarkedSlope,
  Page,
  Pending,
  PillButton,
  Recalculate,
  SlopeList,
  SlopesCard,
  TrackPath,
  TrackStats,
  TrackSummary,
  TrackTitle,
} from '../components/index.js';
import { useTrack, useTrackOverview } from '../hooks/index.js';

function TrackDetail({ track, navigation }) {
  const { data: overview, ...loading } = useTrackOverview(track);
  const [overlay, setOverlay] = useState(null);
  const [markedIndex, setMarkedIndex] = useState(null);
  const page = useRef(null);
  const slopes = overview?.slopes ?? [];
  // The cards are out of sight at first, so they wait for the path.
  const showsCards = useDeferredValue(Boolean(overview ?? loading.problem), false);
  const close = () => setOverlay(null);

  function showSlope(index) {
    setMarkedIndex(index);
    page.current.scrollTo({ y: 0 });
  }

  const top = (
    <>
      {markedIndex === null ? (
        <>
          <TrackTitle track={track} />
          <TrackSummary track={track} />
        </>
      ) : (
        <MarkedSlope slopes={slopes} index={markedIndex} onMark={setMarkedIndex} />
      )}
      {overview ? (
        <TrackPath track={track} overview={overview} marked={slopes[markedIndex]} />
      ) : (
        <View className="h-[240px]">
          <Pending what="the path" {...loading} />
        </View>
      )}
    </>
  );

  if (!showsCards) return <Page top={top} />;
  return (
    <Page ref={page} top={top}>
      {!track.release && <Recalculate track={track} />}
      {slopes.length > 0 && <SlopesCard slopes={slopes} />}
      {slopes.length > 0 && <SlopeList slopes={slopes} onMark={showSlope} />}
      <TrackStats track={track} />
      <GapNotice track={track} />
      <View className="flex-row flex-wrap gap-3">
        <PillButton
          label="Export"
          icon="share"
          className="grow"
          onPress={() => setOverlay('export')}
        />
        <PillButton
          label="Trim"
          icon="scissors"
          look="soft"
          className="grow"
          onPress={() => navigation.navigate('Trim', { trackId: track.id })}
        />
      </View>
      <PillButton
        label="Delete track"
        icon="trash-2"
        look="light"
        onPress={() => setOverlay('delete')}
      />
      {overlay === 'export' && <ExportSheet trackId={track.id} onClose={close} />}
      {overlay === 'delete' && (
        <DeleteTrackDialog track={track} onDeleted={() => navigation.goBack()} onDismiss={close} />
      )}
    </Page>
  );
}

export function TrackDetailScreen({ route, navigation }) {
  const { data: track, ...loading } = useTrack(route.params.trackId);
  if (track === undefined) return <Pending what="the track" {...loading} />;
  if (track === null) return <EmptyState icon="trash-2" text="This track has been deleted." />;
  // A trim or a recalculation is a new path, so nothing drawn from the old one is kept.
  const pathKey = [track.pointsFrom, track.startedAt, track.endedAt].join();
  return <TrackDetail key={pathKey} track={track} navigation={navigation} />;
}
