import { View } from 'react-native';

import { styles } from '../../styles/components/ui/CardGapStyles';

/** A list's separator. It would leave a `gap` out of the rows that it unmounts, and jump. */
const CardGap = () => <View style={styles.gap} />;

export default CardGap;
