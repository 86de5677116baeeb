import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ badge: { alignSelf: 'center' } });
