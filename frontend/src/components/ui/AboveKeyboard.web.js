// The browser itself makes room for the keyboard.
export { View as default } from 'react-native';
