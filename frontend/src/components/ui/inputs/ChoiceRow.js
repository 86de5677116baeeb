import { colors } from '../../../constants/theme';
import MenuRow from '../buttons/MenuRow';
import Glyph from '../Glyph';

/** One row of a `radiogroup`. */
const ChoiceRow = ({ isChosen, ...rest }) => (
    <MenuRow role="radio" aria-checked={isChosen} {...rest}>
        <Glyph
            name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
            color={isChosen ? colors.primary : colors.outline}
        />
    </MenuRow>
);

export default ChoiceRow;
