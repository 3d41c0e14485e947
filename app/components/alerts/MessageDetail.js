import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { everydayName } from '../../../core/hailSizes.js';
import { formatSize } from '../../../core/units.js';
import { useToday } from '../../context/useClock';
import { useUnits } from '../../context/useSettings';
import { useDeleteMessage } from '../../hooks/alerts/useInbox';
import { changeItem } from '../../services/inbox';
import { TrashIcon } from '../../styles/icons';
import { Button } from '../shared/Button';
import { DetailCard } from '../shared/DetailCard';
import { Heading, Text } from '../shared/Text';
import { sourceLine } from './kinds';

const figuresOf = ({ kind, reportCount, maxHailIn }, units) =>
  [
    reportCount !== null && { label: 'Reports', value: String(reportCount) },
    maxHailIn !== null && {
      label: kind === 'warning' ? 'Hail up to' : 'Largest hail',
      value: formatSize(maxHailIn, units),
      note: everydayName(maxHailIn),
    },
  ].filter(Boolean);

export function MessageDetail({ item }) {
  const navigation = useNavigation();
  const deleteMessage = useDeleteMessage();
  const figures = figuresOf(item, useUnits());
  const today = useToday();
  const { id, read } = item;

  useEffect(() => {
    if (!read) changeItem(id, { read: true });
  }, [id, read]);

  function remove() {
    navigation.goBack();
    deleteMessage(item);
  }

  return (
    <>
      <View>
        <Heading kind="value" bold>
          {item.title}
        </Heading>
        <Text kind="label" tone="muted">
          {sourceLine(item, today)}
        </Text>
      </View>
      {figures.length > 0 && <DetailCard details={figures} />}
      <Text selectable>{item.body}</Text>
      <Button title="Delete message" icon={TrashIcon} look="danger" onPress={remove} />
    </>
  );
}
