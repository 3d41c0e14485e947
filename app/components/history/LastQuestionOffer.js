import { StyleSheet } from 'react-native';
import { questionOn } from '../../../core/history/question.js';
import { useLastQuestion, useQuestion, useSend } from '../../context/BrowsingContext';
import { useToday } from '../../context/useClock';
import { RotateCcwIcon } from '../../styles/icons';
import { Button } from '../shared/Button';

/** At an address with no question, offers that of the address before. */
export function LastQuestionOffer() {
  const send = useSend();
  const isAsked = useQuestion() !== null;
  const question = questionOn(useLastQuestion(), useToday());
  if (isAsked || !question) return null;
  return (
    <Button
      title={`Ask about ${question.label}`}
      icon={RotateCcwIcon}
      look="plain"
      small
      style={styles.offer}
      onPress={() => send('questionAsked', { question })}
    />
  );
}

const styles = StyleSheet.create({ offer: { alignSelf: 'flex-start' } });
