import { StyleSheet, View } from 'react-native';
import { Button } from '../shared/Button';
import { DetailCard } from '../shared/DetailCard';
import { Heading, Text } from '../shared/Text';
import { Dispute } from './Dispute';
import { LongList } from './LongList';
import { ReviewLine } from './ReviewLine';

/** What needs the user comes first. */
const KINDS = {
  unsure: { title: 'Unsure', help: 'Select if right, or tap to correct.' },
  none: { title: 'No address', help: 'Left out. Tap one to give its address.' },
  standIn: {
    title: 'Not exact',
    help: 'Pinned on the street, ZIP or town until the house is found.',
  },
  found: { title: 'Found' },
};
const DISPUTES = { title: 'Different dates or claims', help: 'Choose which to keep.' };

function SectionHeading({ title, help, count, action }) {
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <Heading bold>{`${title} · ${count}`}</Heading>
        {help && (
          <Text kind="caption" tone="muted">
            {help}
          </Text>
        )}
      </View>
      {action && <Button look="secondary" small {...action} />}
    </View>
  );
}

const section = (heading, items) =>
  items.length > 0
    ? [{ key: heading.title, heading: { ...heading, count: items.length } }, ...items]
    : [];

/** The counts of a `review`, then its disputes, then every line by its kind. */
export function ReviewList({ review, onTake, onCorrect, onChoose }) {
  const linesOf = (kind) => review.lines.filter((line) => line.kind === kind);
  const unticked = linesOf('unsure').filter(({ isTaken }) => !isTaken);
  const tickAll = unticked.length > 1 && {
    title: 'Select all',
    onPress: () => onTake(unticked, true),
  };
  const items = [
    ...section(
      DISPUTES,
      review.disputes.map((dispute) => ({ key: `dispute ${dispute.line}`, dispute })),
    ),
    ...Object.entries(KINDS).flatMap(([kind, words]) =>
      section(
        { ...words, action: kind === 'unsure' && tickAll },
        linesOf(kind).map((line) => ({ key: `line ${line.line}`, line })),
      ),
    ),
  ];
  const counts = ['found', 'unsure', 'standIn', 'none']
    .map((kind) => ({ label: KINDS[kind].title, value: linesOf(kind).length }))
    .filter(({ value }, at) => at === 0 || value > 0);

  function renderItem({ item: { heading, dispute, line } }) {
    if (heading) return <SectionHeading {...heading} />;
    if (dispute) return <Dispute dispute={dispute} onChoose={onChoose} />;
    return <ReviewLine line={line} onTake={onTake} onCorrect={onCorrect} />;
  }

  return (
    <LongList
      data={items}
      initialNumToRender={12}
      renderItem={renderItem}
      ListHeaderComponent={<DetailCard compact details={counts} />}
    />
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 8, paddingTop: 20 },
  words: { flex: 1 },
});
