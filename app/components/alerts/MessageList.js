import { useState } from 'react';
import { View } from 'react-native';
import { useToday } from '../../context/useClock';
import { Appear } from '../shared/Appear';
import { Button } from '../shared/Button';
import { Tip } from '../shared/Tip';
import { InboxRow } from './InboxRow';

const AT_A_TIME = 40;

export function MessageList({ items }) {
  const today = useToday();
  const [shown, setShown] = useState(AT_A_TIME);
  return (
    <>
      <Tip name="swipeDelete" />
      <View>
        {items.slice(0, shown).map((item, index) => (
          <Appear key={item.id} order={index}>
            <InboxRow item={item} today={today} />
          </Appear>
        ))}
      </View>
      {items.length > shown && (
        <Button title="Show older" look="secondary" onPress={() => setShown(shown + AT_A_TIME)} />
      )}
    </>
  );
}
