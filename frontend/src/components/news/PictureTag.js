import { View } from 'react-native';

import { colors } from '../../constants/theme';
import { styles } from '../../styles/components/news/PictureTagStyles';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';

/** A few words in the corner of a picture. Screen readers get only its `label`, if any. */
const PictureTag = ({ icon, text, label, style = styles.usualCorner }) => (
    <View role="img" aria-label={label} aria-hidden={!label} style={[styles.tag, style]}>
        {icon && <Glyph name={icon} size={14} color={colors.onPrimary} />}
        <AppText variant="caption" tone="inverse" style={styles.text}>
            {text}
        </AppText>
    </View>
);

export default PictureTag;
