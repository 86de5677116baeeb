import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { expectSignIn } from '../../store/account/accountLifecycle';

/** For a form that opens an account: the web fetches the members' code while it is filled in. */
export const useExpectedSignIn = ({ formState: { isDirty } }) => {
    const dispatch = useDispatch();
    useEffect(() => {
        if (isDirty) dispatch(expectSignIn());
    }, [dispatch, isDirty]);
};
