import { useState } from 'react';
import { View } from 'react-native';
import { renameTrack, storageFailure } from '../../commands/index.js';
import { MAX_NAME_LENGTH, parseTrackName } from '../../recording/trackName.js';
import { formatStart } from '../../utils/format.js';
import { IconButton, PillButton, Sheet, SheetInput, TextField, Typography } from '../index.js';

function RenameForm({ track, onRenamed }) {
  const [text, setText] = useState(track.name);
  const { name, error } = parseTrackName(text);
  const save = () =>
    name && renameTrack(track, name).then(onRenamed, storageFailure('The name was not changed'));
  return (
    <>
      <TextField
        input={SheetInput}
        label="Name"
        hint={`Up to ${MAX_NAME_LENGTH} characters`}
        error={error}
        value={text}
        onChangeText={setText}
        onSubmitEditing={save}
        returnKeyType="done"
        selectTextOnFocus
      />
      <PillButton label="Save name" icon="check" disabled={!name} onPress={save} />
    </>
  );
}

/** The track's name, date and place, and the way to rename it. */
export function TrackTitle({ track }) {
  const [isRenaming, setIsRenaming] = useState(false);
  const close = () => setIsRenaming(false);
  return (
    <View className="flex-row items-center bg-card py-2 pl-4 pr-1">
      <View className="flex-1">
        <Typography variant="title" role="heading">
          {track.name}
        </Typography>
        <Typography variant="note">{formatStart(track)}</Typography>
      </View>
      <IconButton label="Rename" icon="edit-2" onPress={() => setIsRenaming(true)} />
      {isRenaming && (
        <Sheet title="Rename track" onClose={close}>
          <RenameForm track={track} onRenamed={close} />
        </Sheet>
      )}
    </View>
  );
}
