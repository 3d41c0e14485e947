import { useFonts } from 'expo-font';
import Inter_500Medium from '../../assets/fonts/Inter_500Medium.ttf';
import Inter_700Bold from '../../assets/fonts/Inter_700Bold.ttf';

/** Whether text can be drawn: the fonts have loaded, or never will. */
export function useFontsSettled() {
  const [hasFonts, error] = useFonts({ Inter_500Medium, Inter_700Bold });
  return hasFonts || Boolean(error);
}
