import { View } from 'react-native';

import { useVisibleArea } from '../../hooks/browser/useVisibleArea';
import { useDirection } from '../../hooks/useDirection';
import '../../services/device/installing/installPrompt.web';

const PlatformRoot = (props) => {
    useVisibleArea();
    return <View dir={useDirection()} {...props} />;
};

export default PlatformRoot;
