import { View } from 'react-native';

import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { styles } from '../../../styles/components/ui/inputs/LabelledFieldStyles';
import AppText from '../AppText';

/** A label above any control, with its error or hint, and a `tally`, beneath. */
const LabelledField = ({ label, error, hint, tally, isOverLimit, style, children }) => {
    useAnnouncement(error);

    return (
        <View style={[styles.field, style]}>
            {label ? <AppText variant="label">{label}</AppText> : null}
            {children}
            {error || hint || tally ? (
                <View style={styles.footer}>
                    <AppText
                        role={error ? 'alert' : undefined}
                        variant="small"
                        tone={error ? 'error' : 'muted'}
                        style={styles.message}
                    >
                        {error || hint}
                    </AppText>
                    {tally ? (
                        <AppText
                            variant="caption"
                            tone={isOverLimit ? 'error' : 'muted'}
                            direction="ltr"
                        >
                            {tally}
                        </AppText>
                    ) : null}
                </View>
            ) : null}
        </View>
    );
};

export default LabelledField;
