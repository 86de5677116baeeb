import { View } from 'react-native';

import { colors } from '../../constants/theme';
import { useRowTranslation } from '../../hooks/chat/useRowTranslation';
import { styles } from '../../styles/components/accounts/PersonNameStyles';
import { getPersonHue } from '../../utils/personHue';
import { isolate } from '../../utils/text/bidi';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';
import WrittenText from '../ui/WrittenText';

// It has a filled background, so that nobody can imitate it with their name.
const Badge = ({ icon, text, color, style }) => (
    <View testID="badge" style={[styles.badge, style]}>
        <Glyph name={icon} size={13} color={color} />
        <AppText variant="caption" style={{ color }}>
            {text}
        </AppText>
    </View>
);

/**
 * A Person's name, with an editor's badge; `person` is null for a former member. It sits at the
 * layout's start, but is cut short at its own end, whichever way it runs. `phrase` is the key of a text
 * that ends with the name, such as "Replying to {{name}}". The `primary` tone is the person's own colour.
 */
const PersonName = ({ person, phrase, tone, style, ...text }) => {
    const { t } = useRowTranslation();
    const name = person?.displayName;
    const words = phrase ? t(phrase, { name: name ? isolate(name) : '' }) : name;
    return (
        <View style={[styles.line, style]}>
            {words && (
                <WrittenText
                    text={words}
                    variant="label"
                    tone={tone === 'primary' && person ? getPersonHue(person) : tone}
                    numberOfLines={1}
                    style={styles.name}
                    {...text}
                />
            )}
            {!person && (
                <Badge
                    icon="account-off-outline"
                    text={t('common.formerMember')}
                    color={colors.textMuted}
                    style={styles.former}
                />
            )}
            {person?.isEditor && (
                <Badge
                    icon="shield-check"
                    text={t('more.roles.editor')}
                    color={colors.onWarning}
                    style={styles.editor}
                />
            )}
        </View>
    );
};

export default PersonName;
