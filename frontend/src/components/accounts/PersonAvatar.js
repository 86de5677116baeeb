import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import {
    getSizedStyles,
    grounds,
    styles,
} from '../../styles/components/accounts/PersonAvatarStyles';
import { getPersonHue } from '../../utils/personHue';
import Picture from '../pictures/Picture';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';

const findInitial = (name) => /[\p{L}\p{N}]/u.exec(name ?? '')?.[0].toUpperCase();

/** A Person's photo or initial; `person` is null for a former member. The name goes beside it. */
const PersonAvatar = ({ person, size = 32, style }) => {
    const initial = findInitial(person?.displayName);
    const sized = getSizedStyles(size);
    return (
        <View
            aria-hidden
            style={[styles.circle, person && grounds[getPersonHue(person)], sized.circle, style]}
        >
            {initial ? (
                <AppText variant="label" tone="inverse" allowFontScaling={false} style={sized.text}>
                    {initial}
                </AppText>
            ) : (
                <Glyph
                    name={person ? 'account' : 'account-off-outline'}
                    size={size * 0.6}
                    color={colors.onPrimary}
                />
            )}
            {person?.avatarUrl && (
                <Picture media={{ url: person.avatarUrl }} style={StyleSheet.absoluteFill} />
            )}
        </View>
    );
};

export default PersonAvatar;
