import { View } from 'react-native';

import { colors } from '../../constants/theme';
import { styles } from '../../styles/components/lists/BlankSlateStyles';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';

const BlankSlate = ({ icon, title, help, children }) => (
    <View style={styles.slate}>
        <Glyph name={icon} size={64} color={colors.outline} />
        <AppText role="heading" variant="title" isCentred>
            {title}
        </AppText>
        {help ? (
            <AppText tone="muted" isCentred style={styles.help}>
                {help}
            </AppText>
        ) : null}
        {children}
    </View>
);

export default BlankSlate;
