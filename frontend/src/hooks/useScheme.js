import { createContext, useContext } from 'react';

export const SchemeContext = createContext('light');

/** The theme in use, 'light' or 'dark'. Styles don't need it: `colors` follow the theme. */
export const useScheme = () => useContext(SchemeContext);
