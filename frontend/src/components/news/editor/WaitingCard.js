import { View } from 'react-native';

import { colors } from '../../../constants/theme';
import { styles } from '../../../styles/components/news/editor/WaitingCardStyles';
import AppText from '../../ui/AppText';
import GlyphButton from '../../ui/buttons/GlyphButton';
import Tappable from '../../ui/buttons/Tappable';
import Glyph from '../../ui/Glyph';
import Panel from '../../ui/Panel';
import WrittenText from '../../ui/WrittenText';

/** A draft or a scheduled item in the editor's list. `action` is its button's props. */
const WaitingCard = ({ cover, title, note, action, onPress }) => (
    <Panel style={styles.card}>
        <Tappable onPress={onPress} style={styles.opener}>
            <View style={styles.cover}>
                {cover ?? <Glyph name="image-outline" color={colors.outline} />}
            </View>
            <View style={styles.texts}>
                <WrittenText variant="strong" numberOfLines={2} text={title} />
                {note ? (
                    <AppText variant="small" tone="muted">
                        {note}
                    </AppText>
                ) : null}
            </View>
        </Tappable>
        <GlyphButton {...action} />
    </Panel>
);

export default WaitingCard;
