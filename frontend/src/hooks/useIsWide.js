import { useWindowDimensions } from 'react-native';

import { COLUMN_WIDTH } from '../constants/theme';

/** Whether the window has room for the app's whole column, as a desktop or tablet has. */
export const useIsWide = () => useWindowDimensions().width >= COLUMN_WIDTH;
