import { dismissDamage } from '../../commands/index.js';
import { useDamage, useStorageWarning } from '../../hooks/index.js';
import { Notice } from '../Notice.jsx';
import { PillButton } from '../PillButton.jsx';

function describeDamage(damage) {
  if (damage.hasLostAll) return 'None of it could be read. It has been kept, and a new one begun.';
  const losses = [
    ...damage.incompleteTracks.map((name) => `part of “${name}”`),
    damage.hasLostReadings && !damage.incompleteTracks.length && 'some readings that Trim uses',
    damage.hasLostNames && 'the names of some tracks',
    damage.hasLostWeather && 'some of the barometer’s history or calibration',
  ].filter(Boolean);
  const outcome = losses.length ? `Could not be read: ${losses.join('; ')}.` : 'Nothing was lost.';
  return `It has been kept, and its contents copied to a new one. ${outcome}`;
}

export function StorageNotices() {
  const warning = useStorageWarning();
  const damage = useDamage();
  return (
    <>
      {warning && <Notice title={warning.title} text={warning.body} />}
      {damage && (
        <Notice title="Your tracks’ file was damaged" text={describeDamage(damage)}>
          <PillButton label="Got it" icon="check" onPress={dismissDamage} />
        </Notice>
      )}
    </>
  );
}
