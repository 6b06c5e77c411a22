import {
  AlertsCard,
  AltimeterCard,
  EmptyState,
  HistoryCard,
  Page,
  PressureCard,
  ProblemNotice,
  TendencyCard,
} from '../components/index.js';
import { MOTION_PROBLEM, useIsMissing, useIsMotionRefused } from '../hooks/index.js';
import { NOT_AVAILABLE } from '../utils/format.js';

export function BarometerScreen() {
  const isRefused = useIsMotionRefused();
  if (useIsMissing('pressure')) return <EmptyState icon="cloud-off" text={NOT_AVAILABLE} />;
  return (
    <Page>
      {isRefused && <ProblemNotice {...MOTION_PROBLEM} />}
      <PressureCard />
      <TendencyCard />
      <HistoryCard />
      <AltimeterCard />
      <AlertsCard />
    </Page>
  );
}
