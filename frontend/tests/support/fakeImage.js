// Stands in for expo-image: a picture loads from the disk cache, or online with a token.
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { useLatest } from '../../src/hooks/useLatest';

export const phone = { isOnline: true, disk: new Set() };

/** A picture that has loaded has its address as its test id. */
export const Image = ({ source, cachePolicy = 'disk', onLoad, onError }) => {
    const [shownUri, setShownUri] = useState();
    const load = useLatest(({ uri, cacheKey = uri, headers }) => {
        const canFetch = phone.isOnline && headers?.Authorization;
        if (!phone.disk.has(cacheKey) && !canFetch) return onError();
        if (cachePolicy.includes('disk')) phone.disk.add(cacheKey);
        setShownUri(uri);
        onLoad();
    });
    useEffect(() => {
        if (source) load(source);
    }, [load, source]);
    return <View testID={shownUri} />;
};

Image.getCachePathAsync = async () => null;
Image.clearMemoryCache = async () => {};
Image.clearDiskCache = async () => phone.disk.clear();
