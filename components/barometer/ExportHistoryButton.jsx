import { useExport } from '../../hooks/index.js';
import { PillButton } from '../PillButton.jsx';

export function ExportHistoryButton() {
  const { run, running } = useExport();
  return (
    <PillButton
      label="Export history"
      icon="share"
      look="soft"
      isBusy={running !== null}
      onPress={() => run('pressureHistory')}
    />
  );
}
