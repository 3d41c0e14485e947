import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useLayout } from '../../context/useLayout';
import { useKeyboardCover } from '../../hooks/shared/useKeyboardCover';
import { PAGE_PADDING } from '../../styles/metrics';
import { Appear } from './Appear';
import { Panes } from './Panes';
import { Heading, Text } from './Text';
import { TopBar } from './TopBar';

const TITLE_HEIGHT = 40;

/** A scrolling screen whose large title shrinks into the top bar. `onRefresh` returns a promise. */
export function Page({ title, onBack, action, onRefresh, children }) {
  const { colors } = useTheme();
  const { insets, tabBarTop } = useLayout();
  const isUnderTabs = use(BottomTabBarHeightContext) !== undefined;
  const covered = Math.max(isUnderTabs ? tabBarTop : insets.bottom, useKeyboardCover());
  const [isPastTitle, setPastTitle] = useState(false);
  const [isRefreshing, setRefreshing] = useState(false);

  function refresh() {
    setRefreshing(true);
    onRefresh().finally(() => setRefreshing(false));
  }

  return (
    <Panes>
      <TopBar onBack={onBack} action={action}>
        {isPastTitle && (
          <Appear aria-hidden>
            <Text kind="heading" numberOfLines={1}>
              {title}
            </Text>
          </Appear>
        )}
      </TopBar>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        scrollEventThrottle={32}
        onScroll={(event) => setPastTitle(event.nativeEvent.contentOffset.y > TITLE_HEIGHT)}
        contentContainerStyle={[styles.content, { paddingBottom: covered + 32 }]}
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={refresh}
              tintColor={colors.accent}
            />
          )
        }
      >
        <Heading kind="title" level={1}>
          {title}
        </Heading>
        {children}
      </ScrollView>
    </Panes>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 20, paddingHorizontal: PAGE_PADDING },
});
