import { APIProvider, Map as GoogleMap, Marker, useMap } from '@vis.gl/react-google-maps';
import { useEffect } from 'react';

import i18n from '../../locales/i18n';

const STREET_ZOOM = 15;
const WORLD = { center: { lat: 20, lng: 20 }, zoom: 2 };

// Google's script loads once for a page, and keeps its first language.
const LOADER_OPTIONS = { language: i18n.language, libraries: [] };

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

const BrowserMap = ({ apiKey, pin, around = pin, onPlace, onError }) => (
    <APIProvider {...LOADER_OPTIONS} apiKey={apiKey} onError={onError}>
        <GoogleMap
            defaultCenter={around ? { lat: around.lat, lng: around.lng } : WORLD.center}
            defaultZoom={around ? STREET_ZOOM : WORLD.zoom}
            disableDefaultUI
            zoomControl={Boolean(onPlace)}
            clickableIcons={false}
            gestureHandling={onPlace ? 'greedy' : 'none'}
            onClick={({ detail }) => onPlace?.(detail.latLng)}
        >
            {pin && <Pin lat={pin.lat} lng={pin.lng} onPlace={onPlace} />}
        </GoogleMap>
    </APIProvider>
);

export default BrowserMap;
