import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ROOM_FILTERS } from '../../../store/room/roomFilters';
import { styles } from '../../../styles/components/chat/list/RoomHeadingStyles';
import ChoicePills from '../../ui/inputs/ChoicePills';
import AboveNotices from '../../ui/overlays/AboveNotices';

const FilterChips = ({ filter, onChange }) => {
    const { t } = useTranslation();
    return (
        <AboveNotices>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                style={styles.chipBar}
            >
                <ChoicePills
                    label={t('chat.filterBy')}
                    texts="chat.filters"
                    choices={ROOM_FILTERS}
                    chosen={filter}
                    onChoose={onChange}
                    style={styles.chips}
                />
            </ScrollView>
        </AboveNotices>
    );
};

export default FilterChips;
