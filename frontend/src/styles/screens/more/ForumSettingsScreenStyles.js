import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ rules: { minHeight: 220 } });
