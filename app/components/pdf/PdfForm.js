import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CLAIM_FIELDS, LONGEST_CLAIM_FIELD } from '../../../core/history/pdf/frontPage.js';
import { nameOf } from '../../../core/search/address.js';
import { useAddress } from '../../context/BrowsingContext';
import { preparerRecord } from '../../services/pdf/preparer';
import { setClaim } from '../../services/search/addresses';
import { ShareIcon } from '../../styles/icons';
import { Button } from '../shared/Button';
import { Chip, Chips } from '../shared/Chip';
import { Field } from '../shared/Field';
import { Notice } from '../shared/Notice';
import { SheetInput } from '../shared/Sheet';
import { Text } from '../shared/Text';

/** @param {{ place, history, question }} props.content */
export function PdfForm({ content, preparer, sharing, onShared }) {
  const { question } = content;
  const address = useAddress();
  const [isShort, setShort] = useState(false);
  const claim = { ...address.claim, preparer };

  function change(field, typed) {
    if (field === 'preparer') preparerRecord.update(() => typed);
    else setClaim(address.id, { [field]: typed });
  }

  function share() {
    Keyboard.dismiss();
    sharing.mutate(
      { ...content, isShort, claim, name: nameOf(address).label },
      { onSuccess: onShared },
    );
  }

  const answer = question ? `The answer for ${question.label}` : 'The latest hail';
  return (
    <>
      {/* First, so that all three stay above a small phone's keyboard. */}
      <View style={styles.group}>
        {Object.entries(CLAIM_FIELDS).map(([field, label]) => (
          <Field
            key={field}
            label={label}
            input={SheetInput}
            value={claim[field]}
            placeholder="Optional"
            maxLength={LONGEST_CLAIM_FIELD}
            autoCapitalize={field === 'claimNumber' ? 'none' : 'words'}
            autoComplete="off"
            returnKeyType="done"
            onChangeText={(typed) => change(field, typed)}
          />
        ))}
        <Text kind="caption" tone="muted">
          These go in the PDF, and are saved only on this device.
        </Text>
      </View>
      <View style={styles.group}>
        <Chips label="Length">
          <Chip title="Whole history" selected={!isShort} onPress={() => setShort(false)} />
          <Chip title="Short form" selected={isShort} onPress={() => setShort(true)} />
        </Chips>
        <Text kind="caption" tone="muted">
          {isShort ? `${answer}, with the method.` : `${answer}, then every storm day.`}
        </Text>
      </View>
      {sharing.isError && <Notice caution>Couldn't make or share the PDF. Try again.</Notice>}
      <Button title="Create PDF" icon={ShareIcon} busy={sharing.isPending} onPress={share} />
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: 10 } });
