import { useTranslation } from 'react-i18next';

import { colors } from '../../constants/theme';
import { useBusyAction } from '../../hooks/useBusyAction';
import { styles } from '../../styles/components/ui/buttons/GlyphButtonStyles';
import Tappable from '../ui/buttons/Tappable';
import Glyph from '../ui/Glyph';
import Spinner from '../ui/Spinner';

/** What a mouse or keyboard has in place of pulling a RefreshableList. */
const RefreshButton = ({ onRefresh }) => {
    const { t } = useTranslation();
    const [isRefreshing, refresh] = useBusyAction(() => onRefresh());
    return (
        <Tappable
            aria-label={t('pictures.refresh')}
            aria-busy={isRefreshing}
            onPress={isRefreshing ? undefined : refresh}
            style={styles.button}
        >
            {isRefreshing ? <Spinner /> : <Glyph name="refresh" color={colors.primary} />}
        </Tappable>
    );
};

export default RefreshButton;
