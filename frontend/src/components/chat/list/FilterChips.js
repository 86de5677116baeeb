import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ROOM_FILTERS } from '../../../store/room/roomFilters';
import { styles } from '../../../styles/components/chat/list/RoomHeadingStyles';
import ChoicePill from '../../ui/inputs/ChoicePill';

const FilterChips = ({ filter, onChange }) => {
    const { t } = useTranslation();
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.chipBar}
        >
            <View role="radiogroup" aria-label={t('chat.filterBy')} style={styles.chips}>
                {ROOM_FILTERS.map((each) => (
                    <ChoicePill
                        key={each}
                        label={t(`chat.filters.${each}`)}
                        isChosen={each === filter}
                        onPress={() => onChange(each)}
                    />
                ))}
            </View>
        </ScrollView>
    );
};

export default FilterChips;
