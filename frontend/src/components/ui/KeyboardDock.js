// A bar at the foot of a screen, which rides on the keyboard.
export { KeyboardStickyView as default } from 'react-native-keyboard-controller';
