// The whole page shrinks for the keyboard: see useVisibleArea.
export { View as default } from 'react-native';
