import { useQuery } from '@tanstack/react-query';
import { StyleSheet, TextInput, View } from 'react-native';
import { fetchPart } from '../../api/parts';
import { Dialog } from './Dialog';
import { retryAction } from './Notice';

const gesturesPart = fetchPart('gestures', () => import('./gestureParts'));

/** Gesture Handler needs no root of its own in a browser. */
export const GestureRoot = ({ children }) => <View style={styles.root}>{children}</View>;

/** The sheet's own input throws on blur in a browser. */
export const SheetInput = TextInput;

/** Until it can be swiped, a row can still be read and opened. */
export function Swipeable(props) {
  const { data: part } = useQuery(gesturesPart);
  return part ? <part.Swipeable {...props} /> : props.children;
}

export function ShownSheet(props) {
  const query = useQuery(gesturesPart);
  const { data: part, errorUpdateCount } = query;
  if (part) return <part.ShownSheet {...props} />;
  return (
    <Dialog
      title={props.title}
      message={errorUpdateCount > 0 ? 'This did not load. Check the connection.' : 'Loading…'}
      confirm={retryAction(query)}
      onCancel={props.onClose}
    />
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
