import { createStackNavigator } from '@react-navigation/stack';
import { Suspense } from 'react';

import ListStandIn from '../components/common/ListStandIn';
import PushedHeading from '../components/common/PushedHeading';
import { styles } from '../styles/navigation/FeatureStackStyles';

export const Stack = createStackNavigator();

/** Props for every Stack.Navigator. Screens are `lazy`, so the web loads each when it is needed. */
export const STACK_PROPS = {
    screenOptions: {
        header: (props) => <PushedHeading {...props} />,
        headerMode: 'screen',
        cardStyle: styles.card,
    },
    screenLayout: ({ children }) => (
        <Suspense fallback={<ListStandIn isLoading />}>{children}</Suspense>
    ),
};
