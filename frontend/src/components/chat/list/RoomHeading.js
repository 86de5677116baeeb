import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { colors } from '../../../constants/theme';
import { useIsKeyboardUp } from '../../../hooks/useIsKeyboardUp';
import { selectIsSelecting } from '../../../store/room/selectionSlice';
import TabHeading from '../../common/TabHeading';
import SearchField from '../../lists/SearchField';
import GlyphButton from '../../ui/buttons/GlyphButton';
import SelectionBar from '../selection/SelectionBar';

import FilterChips from './FilterChips';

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
            <SearchField
                hint={t('chat.searchHint')}
                value={search}
                onChange={moves.setSearch}
                onClose={moves.closeSearch}
            />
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
