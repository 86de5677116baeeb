import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { formatCoordinates } from '../../../../../common/coordinates';

// In a geo: link, brackets enclose the label.
const encodeLabel = (name) => encodeURIComponent(name).replace(/\(/g, '%28').replace(/\)/g, '%29');

/** Rejects on a phone with no maps app. */
export const openInMaps = (place) => {
    const point = formatCoordinates(place, ',');
    const label = encodeLabel(place.placeName);
    return openURL(
        Platform.OS === 'ios'
            ? `https://maps.apple.com/?ll=${point}&q=${label}`
            : `geo:${point}?q=${point}(${label})`
    );
};
