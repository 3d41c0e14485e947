import { useState } from 'react';
import { COVERAGE_NOTE } from '../../core/notices.js';
import { AreaChoices } from '../components/alerts/AreaChoices';
import { Field } from '../components/shared/Field';
import { Page } from '../components/shared/Page';
import { Text } from '../components/shared/Text';

export function AddAreaScreen({ navigation }) {
  const [text, setText] = useState('');
  return (
    <Page title="Add Area" onBack={navigation.goBack}>
      <Field
        label="Town, ZIP code or office"
        placeholder="Norman, OK"
        value={text}
        autoCapitalize="words"
        returnKeyType="search"
        onChangeText={setText}
      />
      <Text kind="caption" tone="muted">
        {COVERAGE_NOTE}
      </Text>
      <AreaChoices text={text} />
    </Page>
  );
}
