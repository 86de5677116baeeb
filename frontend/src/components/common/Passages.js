import { View } from 'react-native';

import { splitByDirection } from '../../utils/text/textParts';

import LinkedText from './LinkedText';

/**
 * A long `text` that may be in both languages, with each line in its own direction. `trailer`
 * follows its last word. The other props are LinkedText's.
 */
const Passages = ({ text, style, textStyle, isSelectable = true, trailer, ...rest }) => (
    <View style={style}>
        {splitByDirection(text, rest.mentioned).map((passage, index, passages) => (
            <LinkedText
                key={index}
                text={passage}
                selectable={isSelectable || undefined}
                trailer={index === passages.length - 1 && trailer}
                style={textStyle}
                {...rest}
            />
        ))}
    </View>
);

export default Passages;
