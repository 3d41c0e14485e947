import * as Haptics from 'expo-haptics';

/** A device with no vibration motor may refuse, which is no fault. */
export const tick = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(() => {});
