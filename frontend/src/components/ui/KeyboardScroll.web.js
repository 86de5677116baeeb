// The browser, or else useVisibleArea, keeps the focused field above the keyboard.
export { ScrollView as default } from 'react-native';
