// A browser's modal keeps screen readers out by itself.
export { View as default } from 'react-native';
