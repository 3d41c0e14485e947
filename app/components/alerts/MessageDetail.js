import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDeleteMessage } from '../../hooks/alerts/useInbox';
import { changeItem } from '../../services/alerts/inbox';
import { TrashIcon } from '../../styles/icons';
import { Button } from '../shared/Button';
import { MessageText } from './MessageText';

export function MessageDetail({ item }) {
  const navigation = useNavigation();
  const deleteMessage = useDeleteMessage();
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
      <MessageText item={item} />
      <Button title="Delete message" icon={TrashIcon} look="danger" onPress={remove} />
    </>
  );
}
