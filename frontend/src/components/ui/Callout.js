import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { LOOKS, styles } from '../../styles/components/ui/CalloutStyles';

import AppText from './AppText';
import Glyph from './Glyph';

/** A tinted note: `look` is info, warning or error. `children` go beneath its text. */
const Callout = ({ look = 'info', text, icon = LOOKS[look].icon, style, children }) => {
    const { backgroundColor, color } = LOOKS[look];
    useAnnouncement(look === 'error' && text);
    return (
        <View
            role={look === 'error' ? 'alert' : 'status'}
            aria-live="polite"
            style={[styles.callout, { backgroundColor }, style]}
        >
            <Glyph name={icon} size={20} color={color} />
            <View style={styles.content}>
                <AppText variant="small" style={{ color }}>
                    {text}
                </AppText>
                {children}
            </View>
        </View>
    );
};

export default Callout;
