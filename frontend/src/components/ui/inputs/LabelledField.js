import { View } from 'react-native';

import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { styles } from '../../../styles/components/ui/inputs/LabelledFieldStyles';
import AppText from '../AppText';

/** A label above any control, with its error or hint, and a `tally` of `{ count, max }`, beneath. */
const LabelledField = ({ label, error, hint, tally, style, children }) => {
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
                            tone={tally.count > tally.max ? 'error' : 'muted'}
                            direction="ltr"
                        >{`${tally.count} / ${tally.max}`}</AppText>
                    ) : null}
                </View>
            ) : null}
        </View>
    );
};

export default LabelledField;
