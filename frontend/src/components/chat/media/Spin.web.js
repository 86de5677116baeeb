import { View } from 'react-native';

import { webStyles } from '../../../styles/components/chat/media/SpinStyles';

// In a browser, Animated would render the view again for every frame.
const Spin = ({ style, children }) => <View style={[style, webStyles.turning]}>{children}</View>;

export default Spin;
