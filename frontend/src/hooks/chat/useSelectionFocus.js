import { useEffect, useRef } from 'react';
import { useStore } from 'react-redux';

import { moveFocus } from '../../services/device/interaction/screenReader';
import { selectLastTouchedId } from '../../store/room/selectionSlice';

/**
 * A row's Actions button and its checkbox take turns. Gives the ref for either: when it comes to
 * be shown in the row that was last touched, it takes the focus that the other has lost.
 */
export const useSelectionFocus = (ids, isShown) => {
    const store = useStore();
    const control = useRef(null);
    const wasShown = useRef(isShown);
    useEffect(() => {
        const hasAppeared = isShown && !wasShown.current && control.current;
        if (hasAppeared && ids.includes(selectLastTouchedId(store.getState()))) {
            moveFocus(control.current);
        }
        wasShown.current = isShown;
    });
    return control;
};
