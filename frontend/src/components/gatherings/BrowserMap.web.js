import {
    APIProvider,
    Map as GoogleMap,
    Marker,
    useApiIsLoaded,
    useMap,
} from '@vis.gl/react-google-maps';
import { useEffect, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { useScheme } from '../../hooks/useScheme';
import i18n from '../../locales/i18n';
import { styles } from '../../styles/components/gatherings/PinMapStyles';
import { createWatchers } from '../../utils/watchers';
import LabelledField from '../ui/inputs/LabelledField';

const STREET_ZOOM = 15;
const WORLD = { center: { lat: 20, lng: 20 }, zoom: 2 };

// Google's script loads once for a page, and keeps its first language.
const LOADER_OPTIONS = { language: i18n.language, libraries: [] };

// Google tells of a refused key by calling this global, once for the page.
let isKeyRefused = false;
const refusalWatchers = createWatchers();
window.gm_authFailure = () => {
    isKeyRefused = true;
    refusalWatchers.tell();
};

// A script that fails never counts as loaded, so nothing is drawn.
const ignoreFailure = () => {};

const Pin = ({ lat, lng, onPlace }) => {
    const map = useMap();
    useEffect(() => {
        map?.panTo({ lat, lng });
    }, [map, lat, lng]);
    return (
        <Marker
            position={{ lat, lng }}
            clickable={false}
            draggable={Boolean(onPlace)}
            onDragEnd={({ latLng }) => onPlace(latLng.toJSON())}
        />
    );
};

const FramedMap = ({ pin, around = pin, label, onPlace }) => {
    const isLoaded = useApiIsLoaded();
    const isRefused = useSyncExternalStore(refusalWatchers.watch, () => isKeyRefused);
    const scheme = useScheme();

    if (!isLoaded || isRefused) return null;
    return (
        <LabelledField hint={onPlace && label}>
            <View role="group" aria-label={label} style={onPlace ? styles.picker : styles.card}>
                <GoogleMap
                    defaultCenter={around ? { lat: around.lat, lng: around.lng } : WORLD.center}
                    defaultZoom={around ? STREET_ZOOM : WORLD.zoom}
                    colorScheme={scheme.toUpperCase()}
                    disableDefaultUI
                    zoomControl={Boolean(onPlace)}
                    clickableIcons={false}
                    gestureHandling={onPlace ? 'greedy' : 'none'}
                    onClick={({ detail }) => onPlace?.(detail.latLng)}
                >
                    {pin && <Pin lat={pin.lat} lng={pin.lng} onPlace={onPlace} />}
                </GoogleMap>
            </View>
        </LabelledField>
    );
};

/** Shows nothing until Google's script has loaded, which may be never. */
const BrowserMap = ({ apiKey, ...map }) => (
    <APIProvider {...LOADER_OPTIONS} apiKey={apiKey} onError={ignoreFailure}>
        <FramedMap {...map} />
    </APIProvider>
);

export default BrowserMap;
