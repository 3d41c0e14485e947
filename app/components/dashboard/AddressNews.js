import { useNavigation } from '@react-navigation/native';
import { newsOf } from '../../../core/search/news.js';
import { useSend } from '../../context/BrowsingContext';
import { useMapCamera } from '../../context/MapCameraContext';
import { usePlan } from '../../context/PlanContext';
import { useToday } from '../../context/useClock';
import { useAddresses } from '../../hooks/search/useAddresses';
import { useChecks } from '../../hooks/search/useChecks';
import { BookmarkIcon, CircleAlertIcon, CloudHailIcon } from '../../styles/icons';
import { Group } from '../shared/Group';
import { Row } from '../shared/Row';

const LOOKS = {
  news: { icon: CloudHailIcon, tone: 'accentText' },
  doubt: { icon: CircleAlertIcon, tone: 'caution' },
  calm: { icon: BookmarkIcon },
};

/** How many saved addresses have new hail. It opens the list that has them. */
export function AddressNews() {
  const navigation = useNavigation();
  const send = useSend();
  const { openMap } = useMapCamera();
  const { addresses, kept } = useAddresses();
  const { isPro } = usePlan();
  const hasFailed = useChecks().query.isError;
  const news = newsOf(addresses, { isPro, hasFailed, today: useToday() });
  if (!news) return null;
  const { mood, title, detail } = news;

  function openRecents() {
    send('textTyped', { text: '' });
    openMap();
  }
  const isOfRecents = mood === 'news' && !kept.some(({ newHail }) => newHail);
  const open = isOfRecents ? openRecents : () => navigation.navigate('Kept');
  return (
    <Group>
      <Row {...LOOKS[mood]} title={title} detail={detail} onPress={open} />
    </Group>
  );
}
