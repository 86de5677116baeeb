import { CommonActions, useLinkProps, useNavigation } from '@react-navigation/native';

import { getNewsPath, SCREENS, TABS } from '../constants/screens';
import { findRoute } from '../utils/routes';

const PLACES = {
    news: { tab: TABS.news, screen: SCREENS.newsItem, getPath: getNewsPath },
    gathering: {
        tab: TABS.gathering,
        screen: SCREENS.coverage,
        getPath: (id) => `/app/gathering/${id}`,
    },
};

/** Props that open what `readForumLink` found. */
export const useForumLink = ({ kind, id }) => {
    const { tab, screen, getPath } = PLACES[kind];
    const route = findRoute(useNavigation(), tab, screen, { id });
    return useLinkProps({ action: CommonActions.navigate(...route), href: getPath(id) });
};
