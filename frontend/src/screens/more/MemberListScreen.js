import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { TEXT_LIMITS } from '../../../../common/limits';
import MemberCard from '../../components/accounts/MemberCard';
import ConnectionStrip from '../../components/common/ConnectionStrip';
import ListFoot from '../../components/lists/ListFoot';
import ListPlaceholder from '../../components/lists/ListPlaceholder';
import PillButton from '../../components/ui/buttons/PillButton';
import CardGap from '../../components/ui/CardGap';
import OutlinedInput from '../../components/ui/inputs/OutlinedInput';
import { useList } from '../../hooks/useList';
import { useNotices } from '../../hooks/useNotices';
import { useSettledValue } from '../../hooks/useSettledValue';
import { changeMember, memberList } from '../../store/account/memberList';
import { styles } from '../../styles/screens/more/MemberListScreenStyles';

const MemberListScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { notifyFailure } = useNotices();
    const [search, setSearch] = useState('');
    const q = useSettledValue(search.trim()) || undefined;
    const id = route.params?.id;
    const filter = id ? { id } : { q };
    const members = useList(memberList, filter);

    const change = (memberId, changes) =>
        dispatch(changeMember(memberId, changes, filter)).catch(notifyFailure);

    return (
        <>
            <ConnectionStrip updatedAt={members.updatedAt} />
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
                data={members.items}
                renderItem={({ item }) => <MemberCard member={item} onChange={change} />}
                contentContainerStyle={styles.list}
                ItemSeparatorComponent={CardGap}
                keyboardShouldPersistTaps="handled"
                onEndReached={members.loadMore}
                ListFooterComponent={<ListFoot list={members} />}
                ListEmptyComponent={
                    <ListPlaceholder
                        isLoading={members.isLoading}
                        failure={members.failure}
                        onRetry={members.retry}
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
