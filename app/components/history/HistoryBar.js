import { StyleSheet, View } from 'react-native';
import { pinNameOf } from '../../../core/search/address.js';
import { useAddress, useQuestion } from '../../context/BrowsingContext';
import { SharePdfButton } from '../pdf/SharePdfButton';
import { Heading, Text } from '../shared/Text';
import { TopBar } from '../shared/TopBar';
import { KeepButton } from './KeepButton';

export function HistoryBar({ place, history, onBack }) {
  const question = useQuestion();
  const address = useAddress();
  const { title, subtitle } = pinNameOf(address);
  return (
    <TopBar
      onBack={onBack}
      action={
        <View style={styles.actions}>
          <KeepButton address={address} />
          {history && <SharePdfButton place={place} history={history} question={question} />}
        </View>
      }
    >
      <Heading level={1} aria-label={`Hail history of ${place.label}`} numberOfLines={1} centered>
        {title}
      </Heading>
      {subtitle !== '' && (
        <Text kind="caption" tone="muted" numberOfLines={1} centered>
          {subtitle}
        </Text>
      )}
    </TopBar>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
