import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';

import { colors } from '../../constants/theme';
import { useDirection } from '../../hooks/useDirection';
import { styles } from '../../styles/components/ui/GlyphStyles';

const POINTS_FORWARD_OR_BACK = /(arrow|chevron)-(left|right)|^(send|reply|logout)/;

/** Write each icon's `name` whole in the source: the web build keeps only those that it finds. */
const Glyph = ({ name, size = 24, color = colors.textMuted, style }) => {
    const isFlipped = useDirection() === 'rtl' && POINTS_FORWARD_OR_BACK.test(name);
    return (
        <View
            aria-hidden
            style={[styles.box, { width: size, height: size }, isFlipped && styles.flipped, style]}
        >
            <MaterialCommunityIcons name={name} size={size} color={color} />
        </View>
    );
};

export default Glyph;
