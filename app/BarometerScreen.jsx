import { useDeferredValue } from 'react';
import { AlertsCard } from '../components/barometer/AlertsCard.jsx';
import { AltimeterCard } from '../components/barometer/AltimeterCard.jsx';
import { HistoryCard } from '../components/barometer/HistoryCard.jsx';
import { LogNotices } from '../components/barometer/LogNotices.jsx';
import { PressureCard } from '../components/barometer/PressureCard.jsx';
import { VerdictCard } from '../components/barometer/VerdictCard.jsx';
import { Card, EmptyState, Page, PillButton, Segmented } from '../components/index.js';
import { demoScenes } from '../device/edition';
import { useExport, useIsMissing } from '../hooks/index.js';
import { NOT_AVAILABLE } from '../utils/format.js';

export function BarometerScreen() {
  // What lies below the first screenful is drawn afterwards, so that it does not delay the chart.
  const showsRest = useDeferredValue(true, false);
  const { run, running } = useExport();
  if (useIsMissing('pressure')) return <EmptyState icon="cloud-off" text={NOT_AVAILABLE} />;
  return (
    <Page>
      <LogNotices />
      <VerdictCard />
      <HistoryCard />
      {showsRest && (
        <>
          <AltimeterCard />
          <PressureCard />
          <AlertsCard />
          <PillButton
            label="Export history"
            icon="share"
            look="soft"
            isBusy={running !== null}
            onPress={() => run('pressureHistory')}
          />
          {demoScenes && (
            <Card title="Demo">
              <Segmented label="Scene" {...demoScenes} />
            </Card>
          )}
        </>
      )}
    </Page>
  );
}
