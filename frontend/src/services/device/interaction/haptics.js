import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A tap felt under the finger, which hides the control that it holds. Not every phone can. */
export const vibrate = () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
