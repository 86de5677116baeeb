// The browser itself makes room for its keyboard.
export { View as default } from 'react-native';
