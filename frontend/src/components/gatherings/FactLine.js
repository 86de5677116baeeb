import { View } from 'react-native';

import { styles } from '../../styles/components/gatherings/FactLineStyles';
import Glyph from '../ui/Glyph';
import WrittenText from '../ui/WrittenText';

const FactLine = ({ icon, text }) => (
    <View style={styles.line}>
        <Glyph name={icon} size={16} style={styles.icon} />
        <WrittenText variant="small" tone="muted" text={text} style={styles.text} />
    </View>
);

export default FactLine;
