import { CommonActions, useLinkProps, useNavigation } from '@react-navigation/native';

import { findRoute } from '../utils/routes';
import { getForumPath } from '../utils/text/forumLinks';

// Each kind has a tab of its name.
const SCREENS_BY_KIND = { news: 'newsItem', gathering: 'coverage' };

/** Props that open what `readForumLink` found. */
export const useForumLink = ({ kind, id }) => {
    const route = findRoute(useNavigation(), kind, SCREENS_BY_KIND[kind], { id });
    return useLinkProps({
        action: CommonActions.navigate(...route),
        href: getForumPath({ kind, id }),
    });
};
