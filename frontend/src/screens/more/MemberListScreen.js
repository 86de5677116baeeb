import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { TEXT_LIMITS } from '../../../../common/limits';
import MemberCard from '../../components/accounts/MemberCard';
import ConnectionStrip from '../../components/common/ConnectionStrip';
import CardList from '../../components/lists/CardList';
import PillButton from '../../components/ui/buttons/PillButton';
import ChoicePills from '../../components/ui/inputs/ChoicePills';
import OutlinedInput from '../../components/ui/inputs/OutlinedInput';
import { useList } from '../../hooks/useList';
import { useNotices } from '../../hooks/useNotices';
import { useSettledValue } from '../../hooks/useSettledValue';
import { changeMember, clearMessagesOf, memberList } from '../../store/account/memberList';
import { styles } from '../../styles/screens/more/MemberListScreenStyles';

const MemberListScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { notifyFailure } = useNotices();
    const [search, setSearch] = useState('');
    const [shown, setShown] = useState('all');
    const q = useSettledValue(search.trim()) || undefined;
    const id = route.params?.id;
    const filter = id ? { id } : { q, suspended: shown === 'suspended' || undefined };
    const members = useList(memberList, filter);

    // Suspended first, or they could go on writing.
    const change = async (member, { changes, clearsMessages }) => {
        try {
            if (changes) await dispatch(changeMember(member.id, changes, filter));
            if (clearsMessages) await dispatch(clearMessagesOf(member));
        } catch (failure) {
            notifyFailure(failure);
        }
    };
    const emptyHelp = shown === 'suspended' && !q ? 'more.noneSuspended' : 'more.noMembersHelp';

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
                    <>
                        <OutlinedInput
                            label={t('more.searchMembers')}
                            placeholder={t('more.searchMembers')}
                            inputMode="search"
                            autoCapitalize="none"
                            maxLength={TEXT_LIMITS.search.max}
                            value={search}
                            onChangeText={setSearch}
                        />
                        <ChoicePills
                            label={t('more.memberFilter.label')}
                            texts="more.memberFilter"
                            choices={['all', 'suspended']}
                            chosen={shown}
                            onChoose={setShown}
                            style={styles.filters}
                        />
                    </>
                )}
            </View>
            <CardList
                list={members}
                renderItem={({ item }) => <MemberCard member={item} onChange={change} />}
                contentContainerStyle={styles.list}
                empty={{
                    icon: 'account-search-outline',
                    title: t('more.noMembers'),
                    help: t(id ? 'more.memberHasLeft' : emptyHelp),
                }}
            />
        </>
    );
};

export default MemberListScreen;
