import { createStackNavigator } from '@react-navigation/stack';

import StackHeading from '../components/common/StackHeading';
import { SCREENS } from '../constants/screens';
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

/** A child of a Stack.Navigator, by its `key` in `SCREENS`. */
export const renderScreen = (key, component, options) => (
    <Stack.Screen name={SCREENS[key]} component={component} options={options} />
);
