// All that only members need, which the web loads as one file. It can't be split further: Expo
// moves whatever two such files share into the code that every visitor loads.
export * as memberStore from '../store/memberStore';

export { HOME_LINKS, default as HomeTabsNavigator } from './HomeTabsNavigator';
