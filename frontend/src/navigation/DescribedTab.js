import { PlatformPressable } from '@react-navigation/elements';
import { useId } from 'react';
import { Text } from 'react-native';

import { styles } from '../styles/navigation/HomeTabsNavigatorStyles';

/** A tab that keeps its name, and tells a screen reader what its badge counts. */
const DescribedTab = ({ description, ...button }) => {
    const id = useId();
    return (
        <>
            {/* A phone speaks the value, and a browser the text that is pointed to. */}
            <PlatformPressable
                {...button}
                accessibilityValue={{ text: description }}
                aria-describedby={description ? id : undefined}
            />
            <Text id={id} style={styles.away}>
                {description}
            </Text>
        </>
    );
};

export default DescribedTab;
