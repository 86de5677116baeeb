import { useCallback, useLayoutEffect, useState } from 'react';
import { Appearance, Platform } from 'react-native';
import { useSelector } from 'react-redux';

import { SchemeContext } from '../../hooks/useScheme';
import { ThemeHoldContext } from '../../hooks/useThemeHold';
import { selectThemeChoice } from '../../store/preferencesSlice';

// Android resolves a colour only as it makes a view, so a new theme needs new views.
const NEEDS_NEW_VIEWS = Platform.OS === 'android';

/** Gives the phone the chosen theme, which its own dialogs, keyboard and pickers then follow too. */
const ThemeRoot = ({ children }) => {
    const choice = useSelector(selectThemeChoice);
    // useColorScheme would report a choice before the phone's colours have changed.
    const [scheme, setScheme] = useState(() => Appearance.getColorScheme());
    const [holds, setHolds] = useState(0);
    const hold = useCallback(() => {
        setHolds((count) => count + 1);
        return () => setHolds((count) => count - 1);
    }, []);

    const value = scheme === 'dark' ? 'dark' : 'light';
    // Asking for the present theme by name keeps the system's changes from reaching the app.
    const ofSystem = holds > 0 ? value : 'unspecified';
    const asked = choice === 'system' ? ofSystem : choice;

    useLayoutEffect(() => {
        const listener = Appearance.addChangeListener(({ colorScheme }) => setScheme(colorScheme));
        return () => listener.remove();
    }, []);
    useLayoutEffect(() => {
        Appearance.setColorScheme(asked);
    }, [asked]);

    return (
        <SchemeContext key={NEEDS_NEW_VIEWS ? value : undefined} value={value}>
            <ThemeHoldContext value={NEEDS_NEW_VIEWS ? hold : null}>{children}</ThemeHoldContext>
        </SchemeContext>
    );
};

export default ThemeRoot;
