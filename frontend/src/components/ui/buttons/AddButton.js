import { colors } from '../../../constants/theme';
import { styles } from '../../../styles/components/ui/buttons/AddButtonStyles';

import GlyphButton from './GlyphButton';

/** The round "+" that floats over a list. Pad the list's end by ADD_BUTTON_CLEARANCE. */
const AddButton = (props) => (
    <GlyphButton icon="plus" size={28} color={colors.onPrimary} style={styles.button} {...props} />
);

export default AddButton;
