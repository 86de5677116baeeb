import { createStackNavigator } from '@react-navigation/stack';

import StackHeading from '../components/common/StackHeading';
import { styles } from '../styles/navigation/FeatureStackStyles';

export const Stack = createStackNavigator();

/** Props for every Stack.Navigator. */
export const STACK_PROPS = {
    screenOptions: {
        header: (props) => <StackHeading {...props} />,
        headerMode: 'screen',
        cardStyle: styles.card,
    },
};
