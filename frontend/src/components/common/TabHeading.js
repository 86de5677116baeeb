import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { styles } from '../../styles/components/common/TabHeadingStyles';
import AppText from '../ui/AppText';

/** The header of a tab's first screen. `actions` sit at its end, `children` beneath its title. */
const TabHeading = ({ title, actions, children }) => {
    const { top } = useSafeAreaInsets();
    return (
        <View style={[styles.heading, { paddingTop: top }]}>
            <View style={styles.row}>
                <AppText role="heading" variant="heading" numberOfLines={1} style={styles.title}>
                    {title}
                </AppText>
                {actions}
            </View>
            {children}
        </View>
    );
};

export default TabHeading;
