import { createContext, useContext } from 'react';

// The tab library has such a context too, but importing it would send that library to visitors.
export const HasTabBar = createContext(false);

export const useHasTabBar = () => useContext(HasTabBar);
