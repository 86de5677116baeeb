import { useLinkProps } from '@react-navigation/native';

import { getNewsPath, SCREENS, TABS } from '../constants/screens';

const PLACES = {
    news: { tab: TABS.news, screen: SCREENS.newsItem, getPath: getNewsPath },
    gathering: {
        tab: TABS.gathering,
        screen: SCREENS.coverage,
        getPath: (id) => `/app/gathering/${id}`,
    },
};

/** Props that open, in its own tab, what `readForumLink` found. */
export const useForumLink = ({ kind, id }) => {
    const { tab, screen, getPath } = PLACES[kind];
    return useLinkProps({
        screen: tab,
        params: { screen, params: { id }, initial: false, pop: true },
        href: getPath(id),
    });
};
