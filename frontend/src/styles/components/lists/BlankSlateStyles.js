import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
    slate: { ...layout.centred, flexGrow: 1, gap: spacing.sm, padding: spacing.xl },
    help: { maxWidth: 360, marginBottom: spacing.sm },
});
