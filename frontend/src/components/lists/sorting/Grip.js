import { View } from 'react-native';

import { styles } from '../../../styles/components/lists/sorting/GripStyles';
import Glyph from '../../ui/Glyph';

const Grip = () => (
    <View testID="grip" style={styles.grip}>
        <Glyph name="drag-horizontal-variant" />
    </View>
);

export default Grip;
