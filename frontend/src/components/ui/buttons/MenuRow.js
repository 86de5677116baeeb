import { View } from 'react-native';

import { colors } from '../../../constants/theme';
import { styles } from '../../../styles/components/ui/buttons/MenuRowStyles';
import AppText from '../AppText';
import Glyph from '../Glyph';

import Tappable from './Tappable';

/** `children` sit at the row's end. */
const MenuRow = ({ icon, label, hint, isDestructive, hasChevron, children, ...rest }) => (
    <Tappable style={styles.row} {...rest}>
        {icon && <Glyph name={icon} color={isDestructive ? colors.error : colors.primary} />}
        <View style={styles.texts}>
            <AppText tone={isDestructive ? 'error' : 'normal'}>{label}</AppText>
            {hint ? (
                <AppText variant="small" tone="muted">
                    {hint}
                </AppText>
            ) : null}
        </View>
        {children}
        {hasChevron && <Glyph name="chevron-right" />}
    </Tappable>
);

export default MenuRow;
