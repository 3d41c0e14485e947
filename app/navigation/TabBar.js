import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { Platform, StyleSheet, View } from 'react-native';
import { Press } from '../components/shared/Press';
import { useTheme } from '../context/ThemeContext';
import { useLayout } from '../context/useLayout';
import { FLOATING_SHADOW, RADIUS, TAB_BAR_HEIGHT } from '../styles/metrics';

// Android blurs only a view that is named to it, so there the pill is nearly solid.
const PILL_ALPHA = Platform.OS === 'android' ? 'F5' : 'B0';

export function TabBar({ state, descriptors, navigation }) {
  const { colors, isDark } = useTheme();
  const { isWide, paneWidth, tabBarBottom } = useLayout();
  const isOverMap = !isWide && state.routes[state.index].name === 'Map';
  return (
    <View style={[styles.foot, { width: paneWidth, paddingBottom: tabBarBottom }]}>
      {!isOverMap && (
        <LinearGradient colors={[`${colors.page}00`, colors.page]} style={styles.fade} />
      )}
      <View style={[styles.pill, FLOATING_SHADOW]}>
        <BlurView intensity={60} tint={isDark ? 'dark' : 'light'} style={styles.blur}>
          <View role="tablist" style={[styles.tabs, { backgroundColor: colors.card + PILL_ALPHA }]}>
            {state.routes.map((route, index) => (
              <Tab
                key={route.key}
                name={route.name}
                options={descriptors[route.key].options}
                isActive={index === state.index}
                onPress={() => navigation.navigate(route.name)}
              />
            ))}
          </View>
        </BlurView>
      </View>
    </View>
  );
}

function Tab({ name, options: { tabBarIcon: Icon, tabBarBadge: unread }, isActive, onPress }) {
  const { colors } = useTheme();
  return (
    <Press
      role="tab"
      aria-label={unread ? `${name}, ${unread} unread` : name}
      aria-selected={isActive}
      haptic
      onPress={onPress}
      style={styles.tab}
    >
      <Icon
        size={26}
        strokeWidth={isActive ? 2.2 : 1.8}
        color={isActive ? colors.accent : colors.muted}
        fill={isActive ? `${colors.accent}55` : 'none'}
      />
      {unread > 0 && <View style={[styles.dot, { backgroundColor: colors.danger }]} />}
    </Press>
  );
}

const styles = StyleSheet.create({
  foot: {
    position: 'absolute',
    bottom: 0,
    alignItems: 'center',
    paddingTop: 24,
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  pill: { width: '85%', maxWidth: 300, borderRadius: RADIUS.pill },
  blur: { borderRadius: TAB_BAR_HEIGHT / 2, overflow: 'hidden' },
  tabs: { flexDirection: 'row', height: TAB_BAR_HEIGHT, paddingHorizontal: 10 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dot: { position: 'absolute', top: 15, right: '22%', width: 9, height: 9, borderRadius: 5 },
});
