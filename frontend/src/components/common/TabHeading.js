import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { styles } from '../../styles/components/common/TabHeadingStyles';
import AppText from '../ui/AppText';

/** The header of a tab's first screen. `actions` follow its `title`, if any; `children` sit below. */
const TabHeading = ({ title, actions, children }) => {
    const { top } = useSafeAreaInsets();
    return (
        <View style={[styles.heading, { paddingTop: top }]}>
            <View style={styles.row}>
                {title && (
                    <AppText
                        role="heading"
                        variant="heading"
                        numberOfLines={1}
                        style={styles.title}
                    >
                        {title}
                    </AppText>
                )}
                {actions}
            </View>
            {children}
        </View>
    );
};

export default TabHeading;
