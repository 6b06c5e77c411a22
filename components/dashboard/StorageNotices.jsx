import { useState } from 'react';
import { ask, copyOldTracks, deleteOldFile } from '../../commands/index.js';
import { useDamage, useStorageWarning } from '../../hooks/index.js';
import { Notice, PillButton } from '../index.js';

const TITLE = 'Your tracks’ file was damaged';

function describeDamage({ missingCount, needsRoom }) {
  if (needsRoom) return 'There is no room to copy all your tracks. Free up space, then try again.';
  if (Number.isNaN(missingCount)) return 'Its tracks could not be read.';
  if (missingCount === 0) return 'Every track was copied.';
  return `${missingCount} ${missingCount > 1 ? 'tracks' : 'track'} could not be read in full.`;
}

function DamageNotice({ damage }) {
  const [isHidden, setIsHidden] = useState(false);
  if (damage.isCopying)
    return (
      <Notice title={TITLE} text="Copying your tracks to a new one. You can record meanwhile." />
    );
  if (isHidden) return null;
  const outcome = describeDamage(damage);
  const deletion = { label: 'Delete old file', icon: 'trash-2' };
  const confirm = () =>
    ask({
      title: 'Delete the old file?',
      text: `${outcome} Whatever was not copied will be lost for good.`,
      choices: [{ ...deletion, look: 'danger', onPress: deleteOldFile }],
    });
  return (
    <Notice title={TITLE} text={`${outcome} A new file is in use, and the old one is kept.`}>
      {damage.missingCount !== 0 && (
        <PillButton label="Try again" icon="refresh-cw" onPress={copyOldTracks} />
      )}
      <PillButton {...deletion} look="light" onPress={confirm} />
      <PillButton label="Not now" look="light" onPress={() => setIsHidden(true)} />
    </Notice>
  );
}

export function StorageNotices() {
  const warning = useStorageWarning();
  const damage = useDamage();
  return (
    <>
      {warning && <Notice title={warning.title} text={warning.body} />}
      {damage && <DamageNotice damage={damage} />}
    </>
  );
}
