import { useDeferredValue } from 'react';
import {
  AlertsCard,
  AltimeterCard,
  DemoScenesCard,
  EmptyState,
  ExportHistoryButton,
  HistoryCard,
  LogNotices,
  Page,
  PressureCard,
  VerdictCard,
} from '../components/index.js';
import { useIsMissing } from '../hooks/index.js';
import { NOT_AVAILABLE } from '../utils/format.js';

export function BarometerScreen() {
  // What lies below the first screenful is drawn afterwards, so that it does not delay the chart.
  const showsRest = useDeferredValue(true, false);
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
          <ExportHistoryButton />
          <DemoScenesCard />
        </>
      )}
    </Page>
  );
}
