import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';

import { getGatheringStatus } from '../../../../common/gatherings';
import ConnectionStrip from '../../components/common/ConnectionStrip';
import CoverageUploader from '../../components/gatherings/CoverageUploader';
import CoverageViewer from '../../components/gatherings/CoverageViewer';
import GatheringCard from '../../components/gatherings/GatheringCard';
import GatheringPanel from '../../components/gatherings/GatheringPanel';
import ListPlaceholder from '../../components/lists/ListPlaceholder';
import Picture from '../../components/pictures/Picture';
import Tappable from '../../components/ui/buttons/Tappable';
import { useSeenPlanChanges } from '../../hooks/gatherings/useSeenPlanChanges';
import { useList } from '../../hooks/useList';
import { useNow } from '../../hooks/useNow';
import { selectIsEditor } from '../../store/account/accountSlice';
import { coverageList, selectGathering } from '../../store/gatherings/gatheringLists';
import { COLUMN_COUNT, styles } from '../../styles/screens/gatherings/CoverageScreenStyles';

const DELETED = { code: 'not_found' };

const Summary = ({ gathering, status }) => {
    const isEditor = useSelector(selectIsEditor);
    if (status === 'upcoming') return <GatheringCard gathering={gathering} />;
    return (
        <GatheringPanel gathering={gathering}>
            {isEditor && status === 'past' && <CoverageUploader gatheringId={gathering.id} />}
        </GatheringPanel>
    );
};

/** One session and its photos. Links and notifications also open one that is to come, or cancelled. */
const CoverageScreen = ({ navigation, route }) => {
    const { id } = route.params;
    const { t } = useTranslation();
    const now = useNow();
    const gathering = useSelector((state) => selectGathering(state, id));
    const { items: photos, ...coverage } = useList(coverageList, id);
    const [openIndex, setOpenIndex] = useState(null);
    const status = gathering && getGatheringStatus(gathering, now);
    const isAlbum = !gathering || status === 'past';
    useSeenPlanChanges(id);

    const title = t(isAlbum ? 'gatherings.coverage' : 'common.tabs.gathering');
    useEffect(() => navigation.setOptions({ title }), [navigation, title]);

    const renderPhoto = ({ item, index }) => (
        <Tappable
            aria-label={t('gatherings.photo', { number: index + 1, total: photos.length })}
            onPress={() => setOpenIndex(index)}
            style={styles.cell}
        >
            <Picture media={item} style={styles.photo} />
        </Tappable>
    );

    return (
        <>
            <ConnectionStrip updatedAt={coverage.updatedAt} />
            <FlatList
                data={photos}
                numColumns={COLUMN_COUNT}
                renderItem={renderPhoto}
                contentContainerStyle={styles.list}
                ListHeaderComponentStyle={styles.summary}
                ListHeaderComponent={gathering && <Summary gathering={gathering} status={status} />}
                ListEmptyComponent={
                    isAlbum && (
                        <ListPlaceholder
                            list={{
                                isLoading: coverage.isLoading,
                                failure: coverage.gathering === null ? DELETED : coverage.failure,
                                retry: coverage.failure && coverage.retry,
                            }}
                            icon="image-multiple-outline"
                            title={t('gatherings.noCoverage')}
                            help={t('gatherings.noPhotosHelp')}
                        />
                    )
                }
            />
            {openIndex !== null && (
                <CoverageViewer
                    photos={photos}
                    startIndex={openIndex}
                    onClose={() => setOpenIndex(null)}
                />
            )}
        </>
    );
};

export default CoverageScreen;
