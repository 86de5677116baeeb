import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { TEXT_LIMITS } from '../../../../../common/limits';
import { colors } from '../../../constants/theme';
import { useIsKeyboardUp } from '../../../hooks/useIsKeyboardUp';
import { takeBackButton } from '../../../services/device/interaction/backButton';
import { selectIsSelecting } from '../../../store/room/selectionSlice';
import { styles } from '../../../styles/components/chat/list/RoomHeadingStyles';
import TabHeading from '../../common/TabHeading';
import GlyphButton from '../../ui/buttons/GlyphButton';
import OutlinedInput from '../../ui/inputs/OutlinedInput';
import SelectionBar from '../selection/SelectionBar';

import FilterChips from './FilterChips';

const SearchField = ({ value, onChange, onClose }) => {
    const { t } = useTranslation();
    useFocusEffect(useCallback(() => takeBackButton(onClose), [onClose]));
    return (
        <View style={styles.search}>
            <OutlinedInput
                autoFocus
                label={t('chat.search')}
                placeholder={t('chat.searchHint')}
                enterKeyHint="search"
                autoCapitalize="none"
                autoComplete="off"
                maxLength={TEXT_LIMITS.search.max}
                value={value}
                onChangeText={onChange}
                onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onClose()}
                style={styles.searchInput}
            >
                <GlyphButton icon="close" label={t('chat.closeSearch')} onPress={onClose} />
            </OutlinedInput>
        </View>
    );
};

const RoomHeading = ({ filter, search, moves, onOpenSaved }) => {
    const { t } = useTranslation();
    // A search keeps the chips, since they narrow it.
    const isComposing = useIsKeyboardUp() && search === null;
    const isSelecting = useSelector(selectIsSelecting);
    const buttons = (
        <>
            <GlyphButton
                icon="magnify"
                color={colors.primary}
                label={t('chat.search')}
                onPress={moves.openSearch}
            />
            <GlyphButton
                icon="bookmark-outline"
                color={colors.primary}
                label={t('more.savedMessages')}
                onPress={onOpenSaved}
            />
        </>
    );
    const usual =
        search === null ? (
            buttons
        ) : (
            <SearchField value={search} onChange={moves.setSearch} onClose={moves.closeSearch} />
        );
    return (
        <TabHeading
            title={search === null && !isSelecting && t('common.tabs.chat')}
            actions={isSelecting ? <SelectionBar /> : usual}
        >
            {!isComposing && <FilterChips filter={filter} onChange={moves.setFilter} />}
        </TabHeading>
    );
};

export default memo(RoomHeading);
