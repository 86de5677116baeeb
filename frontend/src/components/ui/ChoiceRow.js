import { colors } from '../../constants/theme';

import Glyph from './Glyph';
import MenuRow from './MenuRow';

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
