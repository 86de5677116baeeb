import { View } from 'react-native';

import { styles } from '../../styles/components/ui/PanelStyles';

/** A white card. `isPadded` suits a form or text; without it, rows and pictures reach the edges. */
const Panel = ({ isPadded, style, ...rest }) => (
    <View style={[styles.panel, isPadded && styles.padded, style]} {...rest} />
);

export default Panel;
