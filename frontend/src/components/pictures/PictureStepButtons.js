import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors } from '../../constants/theme';
import { styles } from '../../styles/components/pictures/PictureStepButtonsStyles';
import GlyphButton from '../ui/buttons/GlyphButton';

/** Previous and next, over a row of pictures, for those who cannot or do not swipe. */
const PictureStepButtons = ({ index, total, onStep, style }) => {
    const { t } = useTranslation();
    const renderButton = (by, icon, label, isPossible) => (
        <GlyphButton
            isRepeatable
            icon={icon}
            label={label}
            color={colors.onPrimary}
            aria-disabled={!isPossible}
            onPress={() => isPossible && onStep(by)}
            style={[styles.button, !isPossible && styles.spent]}
        />
    );
    if (total < 2) return null;
    return (
        <View style={[styles.row, style]}>
            {renderButton(-1, 'chevron-left', t('pictures.previous'), index > 0)}
            {renderButton(1, 'chevron-right', t('pictures.next'), index < total - 1)}
        </View>
    );
};

export default PictureStepButtons;
