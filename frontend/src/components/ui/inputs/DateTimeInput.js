import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';

import { useDates } from '../../../hooks/useDates';
import { styles } from '../../../styles/components/ui/inputs/DateTimeInputStyles';
import { styles as fieldStyles } from '../../../styles/components/ui/inputs/OutlinedInputStyles';
import { getNextHour } from '../../../utils/nextHour';
import AppText from '../AppText';
import Tappable from '../buttons/Tappable';
import Glyph from '../Glyph';

// Western digits, the Gregorian calendar and a 24-hour clock, like the rest of the app.
const WHEEL_LOCALES = { en: 'en_GB', ar: 'ar@calendar=gregorian;numbers=latn;hours=h23' };

const openAndroidDialog = (mode, value, onSet) =>
    DateTimePickerAndroid.open({
        mode,
        value,
        is24Hour: true,
        onValueChange: (_, chosen) => onSet(chosen),
    });

/** Android asks for the date, then the time, in dialogs. iOS unfolds its wheels in place. */
const DateTimeInput = ({ label, value, isInvalid, onChange }) => {
    const { t, i18n } = useTranslation();
    const dates = useDates();
    const [isUnfolded, setUnfolded] = useState(false);
    const text = value ? dates.dayAndTime(value) : t('reminders.chooseTime');
    const choose = (date) => onChange(startOfMinute(date).toISOString());

    const open = () => {
        const start = new Date(value ?? getNextHour());
        Keyboard.dismiss();
        if (Platform.OS === 'android') {
            openAndroidDialog('date', start, (day) => openAndroidDialog('time', day, choose));
            return;
        }
        // The wheels report only a change, so what they first show has to be chosen here.
        if (!value) choose(start);
        setUnfolded(!value || !isUnfolded);
    };

    return (
        <>
            <Tappable
                aria-label={label}
                aria-valuetext={text}
                onPress={open}
                style={[fieldStyles.outline, styles.field, isInvalid && fieldStyles.invalid]}
            >
                <AppText tone={value ? 'normal' : 'muted'} style={styles.text}>
                    {text}
                </AppText>
                <Glyph name="calendar-clock-outline" />
            </Tappable>
            {isUnfolded && value ? (
                <DateTimePicker
                    mode="datetime"
                    display="spinner"
                    locale={WHEEL_LOCALES[i18n.language]}
                    value={new Date(value)}
                    onValueChange={(_, date) => choose(date)}
                    style={styles.wheels}
                />
            ) : null}
        </>
    );
};

export default DateTimeInput;
