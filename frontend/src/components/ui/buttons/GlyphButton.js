import { styles } from '../../../styles/components/ui/buttons/GlyphButtonStyles';
import Glyph from '../Glyph';

import Tappable from './Tappable';

const GlyphButton = ({ icon, label, color, size, style, ...rest }) => (
    <Tappable aria-label={label} style={[styles.button, style]} {...rest}>
        <Glyph name={icon} color={color} size={size} />
    </Tappable>
);

export default GlyphButton;
