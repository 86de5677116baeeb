import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectIsEditor } from '../../store/account/accountSlice';
import { styles } from '../../styles/components/gatherings/ComingGatheringsStyles';
import BlankSlate from '../lists/BlankSlate';
import Panel from '../ui/Panel';
import SectionTitle from '../ui/SectionTitle';

import EditGatheringButton from './EditGatheringButton';
import GatheringHeading from './GatheringHeading';
import NextGatheringCard from './NextGatheringCard';
import WithdrawGatheringButton from './WithdrawGatheringButton';

/** The next session, those that were called off and, for editors to change, the later ones. */
const ComingGatherings = ({ next, later, cancelled, onReminderSet }) => {
    const { t } = useTranslation();
    const isEditor = useSelector(selectIsEditor);

    return (
        <View style={styles.sections}>
            <SectionTitle text={t('gatherings.next')} />
            {next ? (
                <NextGatheringCard key={next.id} gathering={next} onReminderSet={onReminderSet} />
            ) : (
                <BlankSlate
                    icon="calendar-blank-outline"
                    title={t('gatherings.noneUpcoming')}
                    help={t('gatherings.noneUpcomingHelp')}
                />
            )}
            {cancelled.map((gathering) => (
                <Panel key={gathering.id} isPadded>
                    <GatheringHeading gathering={gathering} />
                    {isEditor && <WithdrawGatheringButton id={gathering.id} way="delete" />}
                </Panel>
            ))}
            {isEditor && later.length > 0 && <SectionTitle text={t('gatherings.later')} />}
            {isEditor &&
                later.map((gathering) => (
                    <Panel key={gathering.id} isPadded>
                        <GatheringHeading gathering={gathering}>
                            <EditGatheringButton gathering={gathering} />
                        </GatheringHeading>
                    </Panel>
                ))}
        </View>
    );
};

export default ComingGatherings;
