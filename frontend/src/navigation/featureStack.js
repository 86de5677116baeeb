// A stack is a table of its screens, by the name that `navigate` takes. Each has:
//   path        its address, after /app/
//   load        requires its code, which therefore runs only when the screen is first opened
//   component   in place of `load`, for a screen that visitors have
//   title       the key of its title, by default `more.<name>`
//   editTitle   the same, when it is opened with an `id`
//   forEditors  whether only editors have it
// Anything else is a prop of React Navigation's screens. The first screen draws its own heading.
import { createStackNavigator } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import StackHeading from '../components/common/StackHeading';
import { selectIsEditor } from '../store/account/accountSlice';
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

export const ScreenStack = ({ screens }) => {
    const { t } = useTranslation();
    const isEditor = useSelector(selectIsEditor);

    const renderScreen = ([name, screen], index) => {
        const { path: _, load, component, title, editTitle, forEditors, ...props } = screen;
        if (forEditors && !isEditor) return null;
        return (
            <Stack.Screen
                key={name}
                name={name}
                getComponent={() => component ?? load().default}
                options={({ route }) => ({
                    title: t((route.params?.id && editTitle) || title || `more.${name}`),
                    headerShown: index > 0,
                })}
                {...props}
            />
        );
    };

    return (
        <Stack.Navigator {...STACK_PROPS}>
            {Object.entries(screens).map(renderScreen)}
        </Stack.Navigator>
    );
};

export const listPaths = (screens) =>
    Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path]));

/** The navigator of a table. Its `links` are its part of React Navigation's linking config. */
export const createStack = (screens) => {
    const Navigator = () => <ScreenStack screens={screens} />;
    Navigator.links = { initialRouteName: Object.keys(screens)[0], screens: listPaths(screens) };
    return Navigator;
};
