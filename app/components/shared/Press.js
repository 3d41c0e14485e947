import { Pressable } from 'react-native';
import { tick } from '../../services/haptics';
import { TOUCH_TARGET } from '../../styles/metrics';
import { useShieldOnLeaving } from './TapShield';

const TARGET = { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET };

/** Whatever can be tapped: large enough for a thumb, dimmed while pressed. `haptic` marks a choice. */
export function Press({ onPress, haptic, disabled, style, ...props }) {
  const noteTap = useShieldOnLeaving();
  function press(event) {
    noteTap(event);
    if (haptic) tick();
    onPress(event);
  }
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [TARGET, style, (pressed || disabled) && { opacity: 0.5 }]}
      {...props}
    />
  );
}
