import { useState } from 'react';
import { AreaChoices } from '../components/alerts/AreaChoices';
import { Field } from '../components/shared/Field';
import { Page } from '../components/shared/Page';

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
      <AreaChoices text={text} />
    </Page>
  );
}
