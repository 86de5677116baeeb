import { createStackNavigator } from '@react-navigation/stack';

import PushedHeading from '../components/common/PushedHeading';
import { styles } from '../styles/navigation/FeatureStackStyles';

export const Stack = createStackNavigator();

/** Props for every Stack.Navigator. */
export const STACK_PROPS = {
    screenOptions: {
        header: (props) => <PushedHeading {...props} />,
        headerMode: 'screen',
        cardStyle: styles.card,
    },
};
