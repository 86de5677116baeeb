import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TEXT_LIMITS } from '../../../../../common/limits';
import { line, optional } from '../../../../../common/rules';
import { useCheckedForm } from '../../../hooks/forms/useCheckedForm';
import { styles } from '../../../styles/components/news/editor/NewsFormStyles';
import { linkAddress, removeLink, setLink } from '../../../utils/formatting/links';
import FormField from '../../forms/FormField';
import SubmitButton from '../../forms/SubmitButton';
import PillButton from '../../ui/buttons/PillButton';
import BottomSheet from '../../ui/overlays/BottomSheet';

const FIELDS = { name: optional(line(TEXT_LIMITS.newsBody)), address: linkAddress };

/** Asks for a `link` as `readLink` gives it. `onChange` gets the function that rewrites the body. */
const LinkSheet = ({ link: { name, address = '', isNew }, onChange, onClose }) => {
    const { t } = useTranslation();
    const finish = (change) => {
        onClose();
        onChange(change);
    };
    const form = useCheckedForm({
        fields: FIELDS,
        defaultValues: { name, address },
        onSubmit: (link) => finish((body) => setLink(body, link)),
    });

    return (
        <BottomSheet title={t('newsEditor.tools.link')} onClose={onClose}>
            <View style={styles.sheet}>
                <FormField
                    form={form}
                    name="name"
                    label={t('newsEditor.link.name')}
                    leadsTo="address"
                    autoFocus={!name}
                />
                <FormField
                    form={form}
                    name="address"
                    kind="code"
                    inputMode="url"
                    label={t('newsEditor.link.address')}
                    submitsForm
                    autoFocus={Boolean(name)}
                />
                <SubmitButton
                    form={form}
                    label={t(isNew ? 'newsEditor.link.add' : 'common.save')}
                />
                {!isNew && (
                    <PillButton
                        look="plainDanger"
                        label={t('newsEditor.link.remove')}
                        onPress={() => finish(removeLink)}
                    />
                )}
            </View>
        </BottomSheet>
    );
};

export default LinkSheet;
