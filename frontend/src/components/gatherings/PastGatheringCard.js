import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors } from '../../constants/theme';
import { useDates } from '../../hooks/useDates';
import { styles } from '../../styles/components/gatherings/PastGatheringCardStyles';
import Picture from '../pictures/Picture';
import Tappable from '../ui/buttons/Tappable';
import Glyph from '../ui/Glyph';
import Panel from '../ui/Panel';
import WrittenText from '../ui/WrittenText';

import FactLine from './FactLine';

const PastGatheringCard = ({ gathering: { title, startsAt, cover, photoCount }, onPress }) => {
    const { t } = useTranslation();
    const dates = useDates();
    return (
        <Panel>
            <Tappable onPress={onPress} style={styles.card}>
                {cover ? (
                    <Picture media={cover} style={styles.cover} />
                ) : (
                    <View style={[styles.cover, styles.noCover]}>
                        <Glyph name="image-outline" size={32} color={colors.outline} />
                    </View>
                )}
                <View style={styles.facts}>
                    <WrittenText variant="strong" numberOfLines={2} text={title} />
                    <FactLine icon="calendar-outline" text={dates.date(startsAt)} />
                    <FactLine
                        icon="image-multiple-outline"
                        text={t('gatherings.photoCount', { count: photoCount })}
                    />
                </View>
            </Tappable>
        </Panel>
    );
};

export default PastGatheringCard;
