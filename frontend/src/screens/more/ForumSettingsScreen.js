import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { toEdit } from '../../../../common/edits';
import { FORUM_FIELDS } from '../../../../common/fields';
import { TEXT_LIMITS } from '../../../../common/limits';
import ForumDetailsLoader from '../../components/common/ForumDetailsLoader';
import ScrollPage from '../../components/common/ScrollPage';
import EditConflictNote from '../../components/forms/EditConflictNote';
import FormField from '../../components/forms/FormField';
import ResumedDraftNote from '../../components/forms/ResumedDraftNote';
import SubmitButton from '../../components/forms/SubmitButton';
import JoiningChoice from '../../components/joining/JoiningChoice';
import PillButton from '../../components/ui/buttons/PillButton';
import Panel from '../../components/ui/Panel';
import SectionTitle from '../../components/ui/SectionTitle';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { useNotices } from '../../hooks/useNotices';
import { saveForum, selectForum } from '../../store/forumSlice';
import { styles } from '../../styles/screens/more/ForumSettingsScreenStyles';

const ForumSettings = () => {
    const { t, i18n } = useTranslation();
    const dispatch = useDispatch();
    const { notify } = useNotices();
    const { name, rules, contact } = useSelector(selectForum);
    const isBuiltIn = (text) =>
        Object.keys(i18n.options.resources).some((lng) => text === t('more.builtInRules', { lng }));
    const form = useCheckedForm({
        fields: {
            name: FORUM_FIELDS.name,
            rules: FORUM_FIELDS.rules,
            contact: FORUM_FIELDS.contact,
        },
        defaultValues: { name, rules, contact },
        draftName: 'forum',
        onSubmit: async (typed, began) => {
            // Unchanged, they stay the built-in rules, which each member reads in their language.
            const values = isBuiltIn(typed.rules) ? { ...typed, rules: null } : typed;
            const edit = toEdit(values, { name, rules, contact }, began);
            if (edit) await dispatch(saveForum(edit));
            if (values.rules === null) form.setValue('rules', null);
            notify(t('common.saved'));
        },
    });
    const hasRules = Boolean(useWatch({ control: form.control, name: 'rules' }));

    return (
        <ScrollPage>
            <SectionTitle text={t('joining.whoJoins')} />
            <Panel>
                <JoiningChoice />
            </Panel>
            <Panel isPadded>
                <ResumedDraftNote form={form} />
                <FormField
                    form={form}
                    name="name"
                    label={t('joining.forumName')}
                    hint={t('joining.forumNameHint')}
                    placeholder={t('common.appName')}
                />
                <FormField
                    form={form}
                    name="contact"
                    autoCapitalize="none"
                    label={t('more.contact')}
                    hint={t('more.contactHint')}
                />
                <FormField
                    form={form}
                    name="rules"
                    label={t('more.communityRules')}
                    hint={t('more.rulesHint')}
                    max={TEXT_LIMITS.communityRules.max}
                    multiline
                    style={styles.rules}
                />
                {!hasRules && (
                    <PillButton
                        look="outlined"
                        label={t('more.startFromBuiltIn')}
                        onPress={() => form.setValue('rules', t('more.builtInRules'))}
                    />
                )}
                <EditConflictNote
                    form={form}
                    labels={{
                        name: t('joining.forumName'),
                        contact: t('more.contact'),
                        rules: t('more.communityRules'),
                    }}
                />
                <SubmitButton form={form} label={t('common.save')} />
            </Panel>
        </ScrollPage>
    );
};

const ForumSettingsScreen = () => (
    <ForumDetailsLoader>
        <ForumSettings />
    </ForumDetailsLoader>
);

export default ForumSettingsScreen;
