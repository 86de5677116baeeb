import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TEXT_LIMITS } from '../../../../common/limits';
import { takeBackButton } from '../../services/device/interaction/backButton';
import { styles } from '../../styles/components/lists/SearchFieldStyles';
import GlyphButton from '../ui/buttons/GlyphButton';
import OutlinedInput from '../ui/inputs/OutlinedInput';

/** Takes the place of a tab's title. Back and Escape close it. */
const SearchField = ({ hint, value, onChange, onClose }) => {
    const { t } = useTranslation();
    useFocusEffect(useCallback(() => takeBackButton(onClose), [onClose]));
    return (
        <View style={styles.search}>
            <OutlinedInput
                autoFocus
                label={t('chat.search')}
                placeholder={hint}
                enterKeyHint="search"
                autoCapitalize="none"
                autoComplete="off"
                maxLength={TEXT_LIMITS.search.max}
                value={value}
                onChangeText={onChange}
                onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onClose()}
                style={styles.input}
            >
                <GlyphButton icon="close" label={t('chat.closeSearch')} onPress={onClose} />
            </OutlinedInput>
        </View>
    );
};

export default SearchField;
