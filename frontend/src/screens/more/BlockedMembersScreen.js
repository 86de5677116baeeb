import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import PersonAvatar from '../../components/accounts/PersonAvatar';
import PersonName from '../../components/accounts/PersonName';
import CardList from '../../components/lists/CardList';
import PillButton from '../../components/ui/buttons/PillButton';
import Panel from '../../components/ui/Panel';
import { useBlocking } from '../../hooks/chat/useBlocking';
import { selectRoomFailure } from '../../store/room/roomSelectors';
import { selectBlocked } from '../../store/safety/blockSelectors';
import { retryNow } from '../../store/serverJob';
import { styles } from '../../styles/screens/more/BlockedMembersScreenStyles';

const BlockedMembersScreen = () => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { unblock } = useBlocking();
    const blocked = useSelector(selectBlocked);
    const failure = useSelector((state) => (blocked ? null : selectRoomFailure(state)));

    const renderPerson = ({ item: person }) => (
        <Panel style={styles.person}>
            <PersonAvatar person={person} size={44} />
            <PersonName person={person} variant="strong" style={styles.name} />
            <PillButton
                look="plain"
                label={t('safety.unblock')}
                aria-label={t('safety.unblockMember', { name: person.displayName })}
                onPress={() => unblock(person)}
            />
        </Panel>
    );

    return (
        <CardList
            list={{
                items: blocked,
                isLoading: !blocked && !failure,
                failure,
                retry: () => dispatch(retryNow()),
            }}
            renderItem={renderPerson}
            empty={{
                icon: 'account-check-outline',
                title: t('safety.noBlocks'),
                help: t('safety.noBlocksHelp'),
            }}
        />
    );
};

export default BlockedMembersScreen;
