import { View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { styles } from '../../styles/components/common/NoticeBarStyles';
import AboveKeyboard from '../ui/AboveKeyboard';
import AppText from '../ui/AppText';

const READING_TIME_MS = 5000;

/** `children` are its buttons: Paper's own are too small, and overflow a mirrored page. */
const NoticeBar = ({ text, children, ...snackbar }) => {
    useAnnouncement(text);

    return (
        <AboveKeyboard style={styles.layer}>
            <View style={styles.column}>
                <Snackbar visible duration={READING_TIME_MS} {...snackbar}>
                    <View style={styles.row}>
                        <AppText role="status" variant="small" tone="inverse" style={styles.text}>
                            {text}
                        </AppText>
                        {children && <View style={styles.buttons}>{children}</View>}
                    </View>
                </Snackbar>
            </View>
        </AboveKeyboard>
    );
};

export default NoticeBar;
