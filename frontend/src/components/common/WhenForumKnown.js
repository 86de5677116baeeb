import { useSelector } from 'react-redux';

import { useFreshForum } from '../../hooks/useFreshForum';
import { selectIsForumKnown } from '../../store/forumSlice';

import ListStandIn from './ListStandIn';

const ForumLoader = () => {
    const { failure, reload } = useFreshForum();
    return <ListStandIn isLoading={!failure} failure={failure} onRetry={reload} />;
};

/** Holds `children` back until the device has the forum's details, and not just their defaults. */
const WhenForumKnown = ({ children }) =>
    useSelector(selectIsForumKnown) ? children : <ForumLoader />;

export default WhenForumKnown;
