import { View } from 'react-native';

import { formatCoordinates } from '../../../../common/coordinates';
import { colors } from '../../constants/theme';
import { styles } from '../../styles/components/gatherings/PlaceMarkerStyles';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';

/** What stands for the map where there is none. */
const PlaceMarker = ({ place }) => (
    <View style={styles.box}>
        <Glyph name="map-marker" size={40} color={colors.primary} />
        <AppText variant="label" tone="primary" direction="ltr" isCentred selectable>
            {formatCoordinates(place)}
        </AppText>
    </View>
);

export default PlaceMarker;
