import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getGatheringStatus } from '../../../../common/gatherings';
import ListStandIn from '../../components/common/ListStandIn';
import ScrollPage from '../../components/common/ScrollPage';
import CancelGatheringButton from '../../components/gatherings/CancelGatheringButton';
import GatheringForm from '../../components/gatherings/GatheringForm';
import {
    selectGathering,
    selectListing,
    selectListingFailure,
} from '../../store/gatherings/gatheringsSlice';

const GatheringEditorScreen = ({ navigation, route }) => {
    const id = route.params?.id;
    const { t } = useTranslation();
    const gathering = useSelector((state) => selectGathering(state, id));
    const listing = useSelector(selectListing);
    const failure = useSelector(selectListingFailure);

    // The editor may have left while the server was answering.
    const leave = () => navigation.isFocused() && navigation.goBack();

    if (id && !gathering) {
        return (
            <ListStandIn
                isLoading={!listing && !failure}
                failure={failure}
                icon="calendar-blank-outline"
                title={t('failures.not_found')}
            />
        );
    }
    return (
        <ScrollPage>
            <GatheringForm key={id} gathering={gathering} onSaved={leave} />
            {gathering && getGatheringStatus(gathering) === 'upcoming' && (
                <CancelGatheringButton id={id} onCancelled={leave} />
            )}
        </ScrollPage>
    );
};

export default GatheringEditorScreen;
