import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { listClashes } from '../../../../common/edits';
import { selectDraft } from '../../store/draftsSlice';
import { splitByDirection } from '../../utils/text/textParts';
import AppText from '../ui/AppText';
import Callout from '../ui/Callout';
import WrittenText from '../ui/WrittenText';

/**
 * Shows what another editor has saved in the fields that a `useCheckedForm` form changes too, so
 * that it can be copied before it is replaced. `labels` and `formats` are by field.
 */
const EditConflictNote = ({ form, labels, formats = {} }) => {
    const { t } = useTranslation();
    const draft = useSelector((state) => selectDraft(state, form.draftName));
    const clashes = listClashes(draft ?? {}, form.original);
    if (clashes.length === 0 || form.isSubmitting) return null;
    return (
        <Callout look="warning" text={t('common.clash')}>
            {clashes.map((field) => {
                const value = form.original[field] || '—';
                return (
                    <View key={field}>
                        <AppText variant="label">{labels[field]}</AppText>
                        {splitByDirection(formats[field]?.(value) ?? value).map(
                            (passage, index) => (
                                <WrittenText
                                    key={index}
                                    variant="small"
                                    text={passage}
                                    selectable
                                />
                            )
                        )}
                    </View>
                );
            })}
        </Callout>
    );
};

export default EditConflictNote;
