import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { languageChosen } from '../../store/preferencesSlice';
import { styles } from '../../styles/components/accounts/LanguageSwitchStyles';
import AppText from '../ui/AppText';
import Tappable from '../ui/buttons/Tappable';

const LanguageSwitch = () => {
    const { t, i18n } = useTranslation();
    const dispatch = useDispatch();
    return (
        <View role="radiogroup" aria-label={t('more.language')} style={styles.track}>
            {['ar', 'en'].map((language) => {
                const isChosen = language === i18n.language;
                return (
                    <Tappable
                        key={language}
                        role="radio"
                        aria-checked={isChosen}
                        style={[styles.choice, isChosen && styles.chosen]}
                        onPress={() => dispatch(languageChosen(language))}
                    >
                        <AppText variant="label" tone={isChosen ? 'primary' : 'inverse'}>
                            {t(`more.languages.${language}`)}
                        </AppText>
                    </Tappable>
                );
            })}
        </View>
    );
};

export default LanguageSwitch;
