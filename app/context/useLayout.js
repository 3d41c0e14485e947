import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT } from '../styles/metrics';

const WIDE_FROM = 760;

/** `tabBarTop` is the distance from the window's bottom edge to the top of the floating tab bar. */
export function useLayout() {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isWide = width > WIDE_FROM;
  const paneWidth = isWide ? Math.min(620, Math.max(340, width * 0.42)) : width;
  const tabBarBottom = Math.max(insets.bottom, 12);
  const tabBarTop = tabBarBottom + TAB_BAR_HEIGHT;
  return { width, height, insets, isWide, paneWidth, tabBarBottom, tabBarTop };
}
