import { View } from 'react-native';

import { useDirection } from '../../hooks/useDirection';

const PlatformRoot = (props) => <View dir={useDirection()} {...props} />;

export default PlatformRoot;
