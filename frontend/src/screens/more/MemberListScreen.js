import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { TEXT_LIMITS } from '../../../../common/limits';
import MemberCard from '../../components/accounts/MemberCard';
import ListPlaceholder from '../../components/lists/ListPlaceholder';
import PillButton from '../../components/ui/buttons/PillButton';
import CardGap from '../../components/ui/CardGap';
import OutlinedInput from '../../components/ui/inputs/OutlinedInput';
import { useNotices } from '../../hooks/useNotices';
import { usePagedList } from '../../hooks/usePagedList';
import { useSettledValue } from '../../hooks/useSettledValue';
import { fetchMembers, patchMember } from '../../services/api/organiserService';
import { styles } from '../../styles/screens/more/MemberListScreenStyles';

const MemberListScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { notifyFailure } = useNotices();
    const [search, setSearch] = useState('');
    const q = useSettledValue(search.trim()) || undefined;
    const id = route.params?.id;
    const members = usePagedList(
        useCallback((cursor) => fetchMembers(id ? { id } : { q, cursor }), [id, q])
    );

    const change = (memberId, changes) =>
        patchMember(memberId, changes).then(members.replaceItem, notifyFailure);

    return (
        <>
            <View style={styles.search}>
                {id ? (
                    <PillButton
                        look="outlined"
                        label={t('more.allMembers')}
                        onPress={() => navigation.setParams({ id: undefined })}
                    />
                ) : (
                    <OutlinedInput
                        label={t('more.searchMembers')}
                        placeholder={t('more.searchMembers')}
                        inputMode="search"
                        autoCapitalize="none"
                        maxLength={TEXT_LIMITS.search.max}
                        value={search}
                        onChangeText={setSearch}
                    />
                )}
            </View>
            <FlatList
                data={members.failure ? [] : members.items}
                renderItem={({ item }) => <MemberCard member={item} onChange={change} />}
                contentContainerStyle={styles.list}
                ItemSeparatorComponent={CardGap}
                keyboardShouldPersistTaps="handled"
                onEndReached={members.loadMore}
                ListEmptyComponent={
                    <ListPlaceholder
                        isLoading={members.isLoading}
                        failure={members.failure}
                        onRetry={members.reload}
                        icon="account-search-outline"
                        title={t('more.noMembers')}
                        help={t(id ? 'more.memberHasLeft' : 'more.noMembersHelp')}
                    />
                }
            />
        </>
    );
};

export default MemberListScreen;
