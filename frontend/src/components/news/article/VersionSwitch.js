import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LANGUAGE_DIRECTIONS } from '../../../../../common/vocabulary';
import { colors } from '../../../constants/theme';
import { styles } from '../../../styles/components/news/article/NewsArticleStyles';
import Glyph from '../../ui/Glyph';
import ChoicePill from '../../ui/inputs/ChoicePill';

const VersionSwitch = ({ language, onChoose }) => {
    const { t } = useTranslation();
    return (
        <View role="radiogroup" aria-label={t('news.readIn')} style={styles.versions}>
            <Glyph name="translate" size={20} color={colors.textMuted} />
            {Object.keys(LANGUAGE_DIRECTIONS).map((each) => (
                <ChoicePill
                    key={each}
                    label={t(`more.languages.${each}`)}
                    isChosen={each === language}
                    onPress={() => onChoose(each)}
                />
            ))}
        </View>
    );
};

export default VersionSwitch;
