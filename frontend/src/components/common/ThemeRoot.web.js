import { useLayoutEffect, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';

import { plainColors } from '../../constants/theme';
import { SchemeContext } from '../../hooks/useScheme';
import { selectThemeChoice } from '../../store/preferencesSlice';

const darkSystem = window.matchMedia('(prefers-color-scheme: dark)');
const readSystem = () => (darkSystem.matches ? 'dark' : 'light');
const watchSystem = (tell) => {
    darkSystem.addEventListener('change', tell);
    return () => darkSystem.removeEventListener('change', tell);
};

const paintPage = (scheme) => {
    const shades = plainColors[scheme];
    const { style } = document.documentElement;
    Object.entries(shades).forEach(([name, color]) => style.setProperty(`--${name}`, color));
    // For the browser's own scroll bars, pickers and toolbar.
    style.colorScheme = scheme;
    document.querySelector('meta[name=theme-color]').content = shades.header;
};

/** Sets the variables that `colors` name, before anything is drawn with them. */
const ThemeRoot = ({ children }) => {
    const choice = useSelector(selectThemeChoice);
    const system = useSyncExternalStore(watchSystem, readSystem);
    const scheme = choice === 'system' ? system : choice;
    useLayoutEffect(() => paintPage(scheme), [scheme]);
    return <SchemeContext value={scheme}>{children}</SchemeContext>;
};

export default ThemeRoot;
