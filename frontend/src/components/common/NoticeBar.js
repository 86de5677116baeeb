import { View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { styles } from '../../styles/components/common/NoticeBarStyles';
import AboveKeyboard from '../ui/AboveKeyboard';
import AppText from '../ui/AppText';

const READING_TIME_MS = 5000;

const NoticeBar = ({ text, ...snackbar }) => {
    useAnnouncement(text);

    return (
        <AboveKeyboard style={styles.layer}>
            <View style={styles.column}>
                <Snackbar visible duration={READING_TIME_MS} {...snackbar}>
                    <AppText role="status" variant="small" tone="inverse">
                        {text}
                    </AppText>
                </Snackbar>
            </View>
        </AboveKeyboard>
    );
};

export default NoticeBar;
