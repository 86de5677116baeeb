import { Snackbar } from 'react-native-paper';

import { styles } from '../../styles/components/common/NoticeBarStyles';
import AppText from '../ui/AppText';

const READING_TIME_MS = 5000;

const NoticeBar = ({ text, ...snackbar }) => (
    <Snackbar visible duration={READING_TIME_MS} wrapperStyle={styles.wrapper} {...snackbar}>
        <AppText role="status" variant="small" tone="inverse">
            {text}
        </AppText>
    </Snackbar>
);

export default NoticeBar;
