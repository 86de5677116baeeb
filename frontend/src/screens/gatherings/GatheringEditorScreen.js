import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getGatheringStatus } from '../../../../common/gatherings';
import ScrollPage from '../../components/common/ScrollPage';
import GatheringForm from '../../components/gatherings/GatheringForm';
import WithdrawGatheringButton from '../../components/gatherings/WithdrawGatheringButton';
import ListPlaceholder from '../../components/lists/ListPlaceholder';
import { useList } from '../../hooks/useList';
import { gatheringList, selectGathering } from '../../store/gatherings/gatheringLists';

const GatheringEditorScreen = ({ navigation, route }) => {
    const id = route.params?.id;
    const { t } = useTranslation();
    const gathering = useSelector((state) => selectGathering(state, id));
    const { isLoading, failure } = useList(gatheringList);

    // The gathering as it was last seen: if another editor deletes it, what is being typed stays.
    const [lastSeen, setLastSeen] = useState(gathering);
    if (gathering && gathering !== lastSeen) setLastSeen(gathering);
    const original = lastSeen?.id === id ? lastSeen : undefined;

    // The editor may have left while the server was answering.
    const leave = () => navigation.isFocused() && navigation.goBack();
    const showList = () => navigation.isFocused() && navigation.popTo('gatherings');

    if (id && !original) {
        return (
            <ListPlaceholder
                list={{ isLoading, failure }}
                icon="calendar-blank-outline"
                title={t('failures.not_found')}
            />
        );
    }
    return (
        <ScrollPage>
            <GatheringForm
                key={id}
                gathering={original}
                isDeleted={Boolean(id) && !gathering}
                onClose={leave}
            />
            {gathering && getGatheringStatus(gathering) === 'upcoming' && (
                <WithdrawGatheringButton id={id} way="cancel" onDone={leave} />
            )}
            {gathering && <WithdrawGatheringButton id={id} way="delete" onDone={showList} />}
        </ScrollPage>
    );
};

export default GatheringEditorScreen;
