import { useState } from 'react';
import { MAX_AREA_NAME_LENGTH, tidyAreaName } from '../../../core/alerts/areas.js';
import { changeArea, removeArea } from '../../services/alerts/areas';
import { Dialog } from '../shared/Dialog';
import { Field } from '../shared/Field';

export function RenameAreaDialog({ area, onClose }) {
  const [text, setText] = useState(area.name);
  const name = tidyAreaName(text);

  function save() {
    if (!name) return;
    changeArea(area.id, { name });
    onClose();
  }

  return (
    <Dialog
      title="Rename area"
      confirm={{ title: 'Save', disabled: !name, onPress: save }}
      onCancel={onClose}
    >
      <Field
        label="Name"
        value={text}
        error={name ? null : 'Type a name.'}
        maxLength={MAX_AREA_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={save}
      />
    </Dialog>
  );
}

export function DeleteAreaDialog({ area, onClose }) {
  function remove() {
    onClose();
    removeArea(area.id);
  }
  return (
    <Dialog
      title={`Delete ${area.name}?`}
      message="Its alerts stop. Its messages stay in the Inbox."
      confirm={{ title: 'Delete', look: 'danger', onPress: remove }}
      onCancel={onClose}
    />
  );
}
