import { useRef } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useDirection } from '../../hooks/useDirection';
import { SWIPE_DISTANCE } from '../../styles/components/ui/SwipeTrackStyles';

/** Slides `children` towards the start, over `backdrop`. */
const SwipeTrack = ({ backdrop, onSwiped, children }) => {
    const swipeable = useRef(null);
    // Swipeable's sides are those of the screen, even in a mirrored layout.
    const side = useDirection() === 'rtl' ? 'renderLeftActions' : 'renderRightActions';

    const finish = () => {
        // A recycled row must not stay open.
        swipeable.current?.reset();
        onSwiped();
    };

    return (
        <Swipeable
            ref={swipeable}
            {...{ [side]: () => backdrop }}
            leftThreshold={SWIPE_DISTANCE}
            rightThreshold={SWIPE_DISTANCE}
            onSwipeableOpen={finish}
        >
            {children}
        </Swipeable>
    );
};

export default SwipeTrack;
