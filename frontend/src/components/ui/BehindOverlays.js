import { createContext, useCallback, useState } from 'react';
import { View } from 'react-native';

/** An overlay calls this when it opens, and what that gives when it closes. */
export const CoverContext = createContext(null);

/** Keeps screen readers out of `children` while an overlay covers them. */
const BehindOverlays = (props) => {
    const [overlayCount, setOverlayCount] = useState(0);
    const cover = useCallback(() => {
        setOverlayCount((count) => count + 1);
        return () => setOverlayCount((count) => count - 1);
    }, []);

    // Were it collapsable, hiding it would move every native view inside to a new parent.
    return (
        <CoverContext value={cover}>
            <View collapsable={false} aria-hidden={overlayCount > 0} {...props} />
        </CoverContext>
    );
};

export default BehindOverlays;
