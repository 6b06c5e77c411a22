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
  if (useIsMissing('pressure')) return <EmptyState icon="cloud-off" text={NOT_AVAILABLE} />;
  return (
    <Page>
      <LogNotices />
      <VerdictCard />
      <HistoryCard />
      <AltimeterCard />
      <PressureCard />
      <AlertsCard />
      <ExportHistoryButton />
      <DemoScenesCard />
    </Page>
  );
}
