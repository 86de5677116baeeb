import { Linking } from 'react-native';

import { formatCoordinates } from '../../../../../common/coordinates';

// This opens a new tab. expo-linking would leave the page, and with it the reminders' timers.
export const openInMaps = (place) =>
    Linking.openURL(
        `https://www.google.com/maps/search/?api=1&query=${formatCoordinates(place, '%2C')}`
    );
