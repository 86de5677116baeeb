import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { useHasTabBar } from '../../hooks/useHasTabBar';
import { styles } from '../../styles/components/common/ScrollPageStyles';
import { KeyboardScroll } from '../ui/keyboardViews';

/** A padded, scrolling screen body that stays clear of the keyboard and the phone's own buttons. */
const ScrollPage = (props) => {
    const { bottom } = useSafeAreaInsets();
    const hasTabBar = useHasTabBar();

    return (
        <KeyboardScroll
            contentContainerStyle={[
                styles.content,
                !hasTabBar && { paddingBottom: spacing.md + bottom },
            ]}
            {...props}
        />
    );
};

export default ScrollPage;
