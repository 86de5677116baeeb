import { lazy, Suspense, useCallback, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectHasNetwork } from '../../store/connectionSlice';
import { selectForum } from '../../store/forumSlice';
import { styles } from '../../styles/components/gatherings/PinMapStyles';
import LabelledField from '../ui/LabelledField';

const BrowserMap = lazy(() => import('./BrowserMap.web'));

// Without a key, nothing of Google's is loaded.
const PinMap = ({ fallback = null, label, ...map }) => {
    const { mapsKey } = useSelector(selectForum);
    const hasNetwork = useSelector(selectHasNetwork);
    const [hasFailed, setFailed] = useState(false);
    const fail = useCallback(() => setFailed(true), []);

    if (!mapsKey || !hasNetwork || hasFailed) return fallback;
    return (
        <LabelledField hint={map.onPlace && label}>
            <View role="group" aria-label={label} style={map.onPlace ? styles.picker : styles.card}>
                <Suspense>
                    <BrowserMap {...map} apiKey={mapsKey} onError={fail} />
                </Suspense>
            </View>
        </LabelledField>
    );
};

export default PinMap;
