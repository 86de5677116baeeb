// The browser itself keeps the focused field above the keyboard.
export { ScrollView as default } from 'react-native';
