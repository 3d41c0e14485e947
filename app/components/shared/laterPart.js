import { useQuery } from '@tanstack/react-query';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { partQuery } from '../../api/parts';
import { useTheme } from '../../context/ThemeContext';
import { PAGE_PADDING } from '../../styles/metrics';
import { Notice, retryAction } from './Notice';

/** For a browser twin: the component `name` of what `load` imports, fetched when it is first drawn. */
export function laterPart(name, load) {
  const part = partQuery(name, load);
  return function LaterPart(props) {
    const { colors } = useTheme();
    const query = useQuery(part);
    const Part = query.data?.[name];
    if (Part) return <Part {...props} />;
    return query.errorUpdateCount > 0 ? (
      <Notice caution action={retryAction(query)} style={styles.wait}>
        This did not load. Check the connection.
      </Notice>
    ) : (
      <ActivityIndicator aria-label="Loading" color={colors.accent} style={styles.wait} />
    );
  };
}

const styles = StyleSheet.create({ wait: { margin: PAGE_PADDING } });
