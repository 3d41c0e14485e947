import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT } from '../styles/metrics';

const WIDE_FROM = 760;

/** How much of the window's top is taken before the screens begin. */
export const TakenAboveContext = createContext(0);

/**
 * `height` is what the screens have of the window's. `tabBarTop` is the distance from its bottom edge
 * to the top of the floating tab bar.
 */
export function useLayout() {
  const { width, height: windowHeight } = useWindowDimensions();
  const height = windowHeight - use(TakenAboveContext);
  const insets = useSafeAreaInsets();
  const isWide = width > WIDE_FROM;
  const paneWidth = isWide ? Math.min(620, Math.max(340, width * 0.42)) : width;
  const tabBarBottom = Math.max(insets.bottom, 12);
  const tabBarTop = tabBarBottom + TAB_BAR_HEIGHT;
  return { width, height, insets, isWide, paneWidth, tabBarBottom, tabBarTop };
}
