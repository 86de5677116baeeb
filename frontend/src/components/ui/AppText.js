import { Text } from 'react-native';

import { useDirection } from '../../hooks/useDirection';
import { getTextFlow } from '../../services/device/interaction/textFlow';
import { arabicStyles, styles, tones } from '../../styles/components/ui/AppTextStyles';

/** `direction` is the interface's unless given. */
const AppText = ({ variant = 'body', tone = 'normal', direction, isCentred, style, ...rest }) => {
    const layoutDirection = useDirection();
    const flow = getTextFlow(direction ?? layoutDirection, layoutDirection);
    const isArabic = (direction ?? layoutDirection) === 'rtl';
    return (
        <Text
            {...flow}
            {...rest}
            style={[
                styles[variant],
                tones[tone],
                isArabic && [arabicStyles[variant], arabicStyles[tone]],
                flow.style,
                isCentred && styles.centred,
                style,
            ]}
        />
    );
};

export default AppText;
