import { useSelector } from 'react-redux';

import { useFreshForum } from '../../hooks/useFreshForum';
import { selectIsForumKnown } from '../../store/forumSlice';
import ListPlaceholder from '../lists/ListPlaceholder';

const ForumLoader = () => {
    const { failure, reload } = useFreshForum();
    return <ListPlaceholder list={{ isLoading: !failure, failure, retry: reload }} />;
};

/** Holds `children` back until the device has the forum's details, and not just their defaults. */
const ForumDetailsLoader = ({ children }) =>
    useSelector(selectIsForumKnown) ? children : <ForumLoader />;

export default ForumDetailsLoader;
