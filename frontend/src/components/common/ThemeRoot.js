import { useLayoutEffect, useState } from 'react';
import { Appearance, Platform } from 'react-native';
import { useSelector } from 'react-redux';

import { SchemeContext } from '../../hooks/useScheme';
import { selectThemeChoice } from '../../store/preferencesSlice';

/** Gives the phone the chosen theme, which its own dialogs, keyboard and pickers then follow too. */
const ThemeRoot = ({ children }) => {
    const choice = useSelector(selectThemeChoice);
    // useColorScheme would report a choice before the phone's colours have changed.
    const [scheme, setScheme] = useState(() => Appearance.getColorScheme());

    useLayoutEffect(() => {
        const listener = Appearance.addChangeListener(({ colorScheme }) => setScheme(colorScheme));
        return () => listener.remove();
    }, []);
    useLayoutEffect(() => {
        Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
    }, [choice]);

    const value = scheme === 'dark' ? 'dark' : 'light';
    // Android resolves a colour only as it makes a view, so a new theme needs new views.
    return (
        <SchemeContext key={Platform.OS === 'android' ? value : undefined} value={value}>
            {children}
        </SchemeContext>
    );
};

export default ThemeRoot;
