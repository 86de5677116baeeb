import { View } from 'react-native';

import { colors } from '../../constants/theme';
import { styles } from '../../styles/components/lists/SwipeToRemoveStyles';
import GlyphButton from '../ui/buttons/GlyphButton';
import Glyph from '../ui/Glyph';
import Panel from '../ui/Panel';
import SwipeTrack from '../ui/SwipeTrack';

/** A card that is removed by a swipe towards the start, or by the button named `label` at its end. */
const SwipeToRemove = ({ label, icon = 'trash-can-outline', onRemove, children }) => (
    <Panel>
        <SwipeTrack
            onSwiped={onRemove}
            backdrop={
                <View style={styles.backdrop}>
                    <Glyph name={icon} color={colors.onPrimary} />
                </View>
            }
        >
            <View style={styles.row}>
                <View style={styles.content}>{children}</View>
                <GlyphButton icon={icon} label={label} onPress={onRemove} style={styles.button} />
            </View>
        </SwipeTrack>
    </Panel>
);

export default SwipeToRemove;
