import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../../styles/components/chat/composer/MentionSuggestionsStyles';
import PersonAvatar from '../../accounts/PersonAvatar';
import PersonName from '../../accounts/PersonName';
import Tappable from '../../ui/buttons/Tappable';

const LIST_ID = 'mention-suggestions';

const getOptionId = ({ id }) => `mention-${id}`;

export const keepFocusInField = (event) => event.preventDefault();

/** The focus stays in the field, so these tell a screen reader which person is offered. */
export const describeSuggestions = ({ activePerson }) =>
    activePerson && {
        'aria-controls': LIST_ID,
        'aria-activedescendant': getOptionId(activePerson),
    };

/** `suggestions` is from useMentionSuggestions. */
const MentionSuggestions = ({ suggestions: { people, activePerson, choose } }) => {
    const { t } = useTranslation();
    if (people.length === 0) return null;
    return (
        <View id={LIST_ID} role="menu" aria-label={t('chat.mentions.people')} style={styles.list}>
            {people.map((person) => (
                <Tappable
                    key={person.id}
                    id={getOptionId(person)}
                    role="menuitem"
                    onMouseDown={keepFocusInField}
                    onPress={() => choose(person)}
                    style={[styles.person, person === activePerson && styles.active]}
                >
                    <PersonAvatar person={person} />
                    <PersonName person={person} style={styles.name} />
                </Tappable>
            ))}
        </View>
    );
};

export default MentionSuggestions;
