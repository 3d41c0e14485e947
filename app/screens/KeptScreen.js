import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeptList } from '../components/lists/KeptList';
import { Dialog } from '../components/shared/Dialog';
import { EmptyState } from '../components/shared/EmptyState';
import { IconButton } from '../components/shared/IconButton';
import { Panes } from '../components/shared/Panes';
import { Heading } from '../components/shared/Text';
import { TopBar } from '../components/shared/TopBar';
import { useAddresses } from '../hooks/search/useAddresses';
import { BookmarkIcon, PlusIcon, TrashIcon } from '../styles/icons';

export function KeptScreen({ navigation }) {
  const { kept, isLoaded, removeAllKept } = useAddresses();
  const [isAsking, setAsking] = useState(false);
  const addList = (text) => navigation.navigate('ListReview', { text });

  function removeAll() {
    removeAllKept();
    setAsking(false);
  }

  const actions = kept.length > 0 && (
    <View style={styles.actions}>
      <IconButton
        icon={TrashIcon}
        label="Remove all"
        tone="muted"
        onPress={() => setAsking(true)}
      />
      <IconButton icon={PlusIcon} label="Add a list" onPress={() => addList()} />
    </View>
  );
  return (
    <Panes>
      <TopBar onBack={navigation.goBack} action={actions}>
        <Heading level={1} numberOfLines={1} style={styles.title}>
          Kept addresses
        </Heading>
      </TopBar>
      {kept.length > 0 && <KeptList onList={addList} />}
      {isLoaded && kept.length === 0 && (
        <EmptyState
          icon={BookmarkIcon}
          title="No kept addresses"
          action={{ title: 'Add a list', icon: PlusIcon, onPress: () => addList() }}
        >
          Tap the bookmark on an address, or paste a list of claims or customers.
        </EmptyState>
      )}
      {isAsking && (
        <Dialog
          title="Remove all kept addresses?"
          message="Their dates, claims and saved histories are removed too. This cannot be undone."
          confirm={{ title: `Remove ${kept.length}`, look: 'danger', onPress: removeAll }}
          onCancel={() => setAsking(false)}
        />
      )}
    </Panes>
  );
}

const styles = StyleSheet.create({
  title: { alignSelf: 'stretch' },
  actions: { flexDirection: 'row' },
});
