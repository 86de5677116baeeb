import { View } from 'react-native';

import { useHasOverlay } from '../../../hooks/useOverlayStack';

/** Keeps screen readers out of `children` while an overlay covers them. */
const BehindOverlays = (props) => (
    // Were it collapsable, hiding it would move every native view inside to a new parent.
    <View collapsable={false} aria-hidden={useHasOverlay()} {...props} />
);

export default BehindOverlays;
