import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectCoverage, selectListing } from '../../store/gatherings/gatheringsSlice';
import { loadCoverage } from '../../store/gatherings/gatheringThunks';
import { coalesce } from '../../utils/coalesce';

/** A gathering with its photos: from the cache at once, and again whenever the list is renewed. */
export const useCoverage = (id) => {
    const dispatch = useDispatch();
    const coverage = useSelector((state) => selectCoverage(state, id));
    const listedAt = useSelector(selectListing)?.updatedAt;
    const [failure, setFailure] = useState(null);

    const reload = useMemo(
        () => coalesce(() => dispatch(loadCoverage(id)).then(() => setFailure(null), setFailure)),
        [dispatch, id]
    );
    useEffect(() => {
        reload();
    }, [reload, listedAt]);

    return { coverage, failure, reload };
};
