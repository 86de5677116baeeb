import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import ConnectionStrip from '../../components/common/ConnectionStrip';
import TabHeading from '../../components/common/TabHeading';
import ComingGatherings from '../../components/gatherings/ComingGatherings';
import PastGatheringCard from '../../components/gatherings/PastGatheringCard';
import BlankSlate from '../../components/lists/BlankSlate';
import ListPlaceholder from '../../components/lists/ListPlaceholder';
import RefreshableList from '../../components/lists/RefreshableList';
import RefreshButton from '../../components/lists/RefreshButton';
import AddButton from '../../components/ui/buttons/AddButton';
import PillButton from '../../components/ui/buttons/PillButton';
import CardGap from '../../components/ui/CardGap';
import SectionTitle from '../../components/ui/SectionTitle';
import { SCREENS, TABS } from '../../constants/screens';
import { useNow } from '../../hooks/useNow';
import { useRefresh } from '../../hooks/useRefresh';
import { selectIsEditor } from '../../store/account/accountSlice';
import { selectListing, selectListingFailure } from '../../store/gatherings/gatheringsSlice';
import {
    loadGatherings,
    loadOlderGatherings,
    refreshGatherings,
} from '../../store/gatherings/gatheringThunks';
import { styles } from '../../styles/screens/gatherings/GatheringsScreenStyles';
import { groupGatherings } from '../../utils/gatheringGroups';

const GatheringsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const now = useNow();
    const isEditor = useSelector(selectIsEditor);
    const listing = useSelector(selectListing);
    const failure = useSelector(selectListingFailure);
    const { past, ...coming } = useMemo(
        () => groupGatherings(listing?.items ?? [], now),
        [listing, now]
    );
    const older = useRefresh(() => dispatch(loadOlderGatherings()));

    useEffect(() => {
        dispatch(refreshGatherings());
    }, [dispatch]);

    const refresh = () => dispatch(loadGatherings());
    const openReminders = () =>
        navigation.navigate(TABS.reminders, { screen: SCREENS.reminderList, pop: true });

    return (
        <>
            <TabHeading
                title={t('common.tabs.gathering')}
                actions={<RefreshButton onRefresh={refresh} />}
            />
            <ConnectionStrip updatedAt={listing?.updatedAt} />
            {listing ? (
                <RefreshableList
                    data={past}
                    renderItem={({ item }) => (
                        <PastGatheringCard
                            gathering={item}
                            onPress={() => navigation.navigate(SCREENS.coverage, { id: item.id })}
                        />
                    )}
                    onRefresh={refresh}
                    contentContainerStyle={styles.list}
                    ItemSeparatorComponent={CardGap}
                    ListHeaderComponentStyle={styles.header}
                    ListHeaderComponent={
                        <>
                            <ComingGatherings {...coming} onReminderSet={openReminders} />
                            <SectionTitle text={t('gatherings.past')} />
                        </>
                    }
                    ListEmptyComponent={
                        <BlankSlate
                            icon="image-multiple-outline"
                            title={t('gatherings.noCoverage')}
                            help={t('gatherings.noCoverageHelp')}
                        />
                    }
                    ListFooterComponent={
                        listing.hasOlder ? (
                            <PillButton
                                look="plain"
                                label={t('gatherings.showOlder')}
                                isBusy={older.isRefreshing}
                                onPress={older.refresh}
                                style={styles.older}
                            />
                        ) : null
                    }
                />
            ) : (
                <ListPlaceholder
                    isLoading={!failure}
                    failure={failure}
                    onRetry={() => dispatch(refreshGatherings())}
                />
            )}
            {isEditor && (
                <AddButton
                    label={t('gatherings.add')}
                    onPress={() => navigation.navigate(SCREENS.gatheringEditor)}
                />
            )}
        </>
    );
};

export default GatheringsScreen;
