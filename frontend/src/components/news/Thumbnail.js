import { View } from 'react-native';

import { styles } from '../../styles/components/news/ThumbnailStyles';
import Tappable from '../ui/buttons/Tappable';

/** One square of a `radiogroup` of pictures, ringed when it is chosen. */
const Thumbnail = ({ label, isChosen, onPress, style, children }) => (
    <Tappable
        role="radio"
        aria-label={label}
        aria-checked={isChosen}
        onPress={onPress}
        style={[styles.ring, isChosen && styles.chosen, style]}
    >
        <View style={styles.square}>{children}</View>
    </Tappable>
);

export default Thumbnail;
