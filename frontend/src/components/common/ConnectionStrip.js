import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { colors } from '../../constants/theme';
import { useDates } from '../../hooks/useDates';
import { selectConnectionStatus } from '../../store/connectionSlice';
import { styles } from '../../styles/components/common/ConnectionStripStyles';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';

const ICONS = { offline: 'wifi-off', unreachable: 'cloud-off-outline' };

/** Shows while offline or cut off from the server, with a `note` or a cached list's `updatedAt`. */
const ConnectionStrip = ({ note, updatedAt }) => {
    const { t } = useTranslation();
    const dates = useDates();
    const status = useSelector(selectConnectionStatus);
    if (!ICONS[status]) return null;

    const detail = updatedAt
        ? t('common.lastUpdated', { when: dates.dayAndTime(updatedAt) })
        : note;
    return (
        <View role="status" aria-live="polite" style={styles.strip}>
            <Glyph name={ICONS[status]} size={16} color={colors.onWarning} />
            <AppText variant="label" style={styles.text}>
                {[t(`common.${status}`), detail].filter(Boolean).join(' · ')}
            </AppText>
        </View>
    );
};

export default ConnectionStrip;
