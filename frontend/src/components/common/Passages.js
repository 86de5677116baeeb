import { View } from 'react-native';

import { splitByDirection } from '../../utils/textParts';

import LinkedText from './LinkedText';

/** A long `text` that may be in both languages, with each line in its own direction. */
const Passages = ({ text, style, textStyle }) => (
    <View style={style}>
        {splitByDirection(text).map((passage, index) => (
            <LinkedText key={index} text={passage} selectable style={textStyle} />
        ))}
    </View>
);

export default Passages;
