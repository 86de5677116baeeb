import { useMemo } from 'react';
import { useStore } from 'react-redux';

import { openFileDrafts } from '../../store/fileDrafts';

export const useFileDrafts = (name) => {
    const store = useStore();
    return useMemo(() => openFileDrafts(store, name), [name, store]);
};
