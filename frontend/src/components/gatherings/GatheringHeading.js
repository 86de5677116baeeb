import { isSameDay } from 'date-fns/isSameDay';
import { View } from 'react-native';

import { useDates } from '../../hooks/useDates';
import { styles } from '../../styles/components/gatherings/GatheringHeadingStyles';
import AppText from '../ui/AppText';
import WrittenText from '../ui/WrittenText';

import CancelledTag from './CancelledTag';
import FactLine from './FactLine';

const UNBROKEN_DASH = '\u00A0–\u2060\u00A0';

/** The date badge, title, time and place. `children` sit at the title's end. */
const GatheringHeading = ({ gathering, children }) => {
    const dates = useDates();
    const { title, startsAt, endsAt, placeName, status } = gathering;
    const isCancelled = status === 'cancelled';
    const span = isSameDay(startsAt, endsAt)
        ? `${dates.dayAndTime(startsAt)}${UNBROKEN_DASH}${dates.time(endsAt)}`
        : `${dates.dayAndTime(startsAt)} – ${dates.dayAndTime(endsAt)}`;

    return (
        <View style={styles.heading}>
            <View aria-hidden style={[styles.badge, isCancelled && styles.cancelledBadge]}>
                <AppText variant="title" tone="inverse" allowFontScaling={false}>
                    {dates.pattern(startsAt, 'd')}
                </AppText>
                <AppText
                    variant="caption"
                    tone="inverse"
                    allowFontScaling={false}
                    style={styles.month}
                >
                    {dates.pattern(startsAt, 'MMM')}
                </AppText>
            </View>
            <View style={styles.facts}>
                {isCancelled && <CancelledTag />}
                <View style={styles.titleRow}>
                    <WrittenText
                        role="heading"
                        variant="subtitle"
                        text={title}
                        style={styles.title}
                    />
                    {children}
                </View>
                <FactLine icon="clock-outline" text={span} />
                <FactLine icon="map-marker-outline" text={placeName} />
            </View>
        </View>
    );
};

export default GatheringHeading;
