import Constants from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import { useScheme } from '../../hooks/useScheme';
import { styles } from '../../styles/components/gatherings/PinMapStyles';
import LabelledField from '../ui/inputs/LabelledField';

const STREET_SPAN = 0.01;
const WORLD = { latitude: 20, longitude: 20, latitudeDelta: 120, longitudeDelta: 120 };

const toRegion = ({ lat, lng }) => ({
    latitude: lat,
    longitude: lng,
    latitudeDelta: STREET_SPAN,
    longitudeDelta: STREET_SPAN,
});

const KeyedMap = ({ pin, around = pin, label, onPlace }) => {
    const scheme = useScheme();
    const map = useRef(null);
    const [isReady, setReady] = useState(false);
    const { lat, lng } = pin ?? {};
    const isPicker = Boolean(onPlace);

    useEffect(() => {
        if (!isReady || lat === undefined) return;
        map.current.animateCamera({ center: { latitude: lat, longitude: lng } });
    }, [isReady, lat, lng]);

    const place = ({ nativeEvent: { coordinate } }) =>
        onPlace?.({ lat: coordinate.latitude, lng: coordinate.longitude });

    // On a card the map takes no touches, so that the page scrolls over it.
    return (
        <LabelledField hint={isPicker && label}>
            <View
                accessible={!isPicker}
                role={isPicker ? 'group' : 'img'}
                aria-label={label}
                style={isPicker ? styles.picker : styles.still}
            >
                <MapView
                    ref={map}
                    provider={PROVIDER_GOOGLE}
                    initialRegion={around ? toRegion(around) : WORLD}
                    userInterfaceStyle={scheme}
                    toolbarEnabled={false}
                    rotateEnabled={false}
                    pitchEnabled={false}
                    onMapReady={() => setReady(true)}
                    onPress={place}
                    onPoiClick={place}
                    style={styles.map}
                >
                    {pin && (
                        <Marker
                            coordinate={{ latitude: lat, longitude: lng }}
                            draggable={isPicker}
                            onDragEnd={place}
                        />
                    )}
                </MapView>
            </View>
        </LabelledField>
    );
};

/**
 * Google's map with a `pin`, first centred `around` a place; with `onPlace`, a tap moves the pin.
 * A build with no Maps key would crash on it, and shows nothing.
 */
const PinMap = (map) =>
    Constants.expoConfig.extra.hasMapsKey[Platform.OS] ? <KeyedMap {...map} /> : null;

export default PinMap;
