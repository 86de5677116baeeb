import { View } from 'react-native';

import { colors } from '../../constants/theme';
import { styles } from '../../styles/components/news/PictureTagStyles';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';

/** A few words in the corner of a picture, which its control's name also says. */
const PictureTag = ({ icon, text, style = styles.usualCorner }) => (
    <View aria-hidden style={[styles.tag, style]}>
        {icon && <Glyph name={icon} size={14} color={colors.onPrimary} />}
        <AppText variant="caption" tone="inverse" style={styles.text}>
            {text}
        </AppText>
    </View>
);

export default PictureTag;
