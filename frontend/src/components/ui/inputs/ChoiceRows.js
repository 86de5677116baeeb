import { View } from 'react-native';

import { colors } from '../../../constants/theme';
import MenuRow from '../buttons/MenuRow';
import Glyph from '../Glyph';

/** A radio group of rows. Each of the `choices` is `{ value, label, hint? }`. */
const ChoiceRows = ({ label, choices, chosen, onChoose }) => (
    <View role="radiogroup" aria-label={label}>
        {choices.map(({ value, ...row }) => (
            <MenuRow
                key={value}
                role="radio"
                aria-checked={value === chosen}
                onPress={() => onChoose(value)}
                {...row}
            >
                <Glyph
                    name={value === chosen ? 'radiobox-marked' : 'radiobox-blank'}
                    color={value === chosen ? colors.primary : colors.outline}
                />
            </MenuRow>
        ))}
    </View>
);

export default ChoiceRows;
