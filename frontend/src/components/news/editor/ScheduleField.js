import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from '../../../styles/components/news/editor/NewsFormStyles';
import { getNextHour } from '../../../utils/nextHour';
import DateTimeField from '../../forms/DateTimeField';
import SwitchRow from '../../ui/inputs/SwitchRow';

/** When a news item appears. `publishAt` is null for at once, and empty while no time is entered. */
const ScheduleField = ({ form }) => {
    const { t } = useTranslation();
    const isOn = useWatch({ control: form.control, name: 'publishAt' }) !== null;
    const toggle = () => {
        form.setValue('publishAt', isOn ? null : (form.original.publishAt ?? getNextHour()));
        form.clearErrors('publishAt');
    };

    return (
        <>
            <SwitchRow
                icon="clock-outline"
                label={t('newsEditor.schedule.switch')}
                isOn={isOn}
                disabled={form.isSubmitting}
                onChange={toggle}
            />
            {isOn && (
                <View style={styles.inset}>
                    <DateTimeField
                        form={form}
                        name="publishAt"
                        label={t('newsEditor.schedule.time')}
                        hint={t('newsEditor.schedule.hint')}
                        onChange={(time) => time ?? form.setValue('publishAt', '')}
                    />
                </View>
            )}
        </>
    );
};

export default ScheduleField;
