export { default as textStorage } from '@react-native-async-storage/async-storage';
