import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isolate } from '../../utils/text/bidi';
import PillButton from '../ui/buttons/PillButton';
import Panel from '../ui/Panel';

import EditGatheringButton from './EditGatheringButton';
import GatheringCard from './GatheringCard';
import GatheringHeading from './GatheringHeading';

/** A session after the next: its heading, which opens into the whole card. */
const LaterGathering = ({ gathering }) => {
    const { t } = useTranslation();
    const [isOpen, setOpen] = useState(false);

    if (isOpen) return <GatheringCard gathering={gathering} />;
    return (
        <Panel isPadded>
            <GatheringHeading gathering={gathering}>
                <EditGatheringButton gathering={gathering} />
            </GatheringHeading>
            <PillButton
                look="plain"
                icon="chevron-down"
                label={t('gatherings.details')}
                aria-label={t('gatherings.detailsOf', { title: isolate(gathering.title) })}
                onPress={() => setOpen(true)}
            />
        </Panel>
    );
};

export default LaterGathering;
