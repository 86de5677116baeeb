import { useContext, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { TEXT_LIMITS } from '../../../../../common/limits';
import { getOtherLanguage } from '../../../../../common/newsVersions';
import { LANGUAGE_DIRECTIONS, NEWS_LANGUAGES } from '../../../../../common/vocabulary';
import { colors } from '../../../constants/theme';
import { useLanguage } from '../../../hooks/useLanguage';
import { useNotices } from '../../../hooks/useNotices';
import { findLanguage } from '../../../store/news/draftText';
import { offerWithdrawn } from '../../../store/noticeSlice';
import { styles } from '../../../styles/components/news/editor/NewsFormStyles';
import FormField from '../../forms/FormField';
import AppText from '../../ui/AppText';
import GlyphButton from '../../ui/buttons/GlyphButton';
import MenuRow from '../../ui/buttons/MenuRow';
import ChoicePills from '../../ui/inputs/ChoicePills';
import Panel from '../../ui/Panel';

import { Formatting } from './FormattingFrame';

const FIRST = ['title', 'body'];
const SECOND = ['translatedTitle', 'translatedBody'];

const Version = ({ form, names: [title, body], labels, language, autoFocus }) => {
    const { getFieldProps } = useContext(Formatting);
    const shared = { form, direction: LANGUAGE_DIRECTIONS[language], readOnly: form.isSubmitting };
    return (
        <>
            <FormField
                {...shared}
                name={title}
                label={labels[0]}
                max={TEXT_LIMITS.newsTitle.max}
                leadsTo={body}
                autoFocus={autoFocus}
                style={styles.title}
            />
            <FormField
                {...shared}
                {...getFieldProps(body)}
                name={body}
                label={labels[1]}
                max={TEXT_LIMITS.newsBody.max}
                multiline
                style={styles.body}
            />
        </>
    );
};

/** The title and body of a news form, and those in the other language if the editor adds them. */
const VersionFields = ({ form }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { notifyWithUndo } = useNotices();
    const { release } = useContext(Formatting);
    const values = useWatch({ control: form.control });
    const language = findLanguage(values, useLanguage());
    const other = getOtherLanguage(language);
    const hasSecond = SECOND.some((name) => values[name]);
    const [isOpen, setOpen] = useState(false);
    if (hasSecond && !isOpen) setOpen(true);
    const say = (key) => t(`newsEditor.second.${other}.${key}`);

    // Undo puts the version back into this form, so the offer ends with it.
    const removal = say('removed');
    useEffect(() => () => void dispatch(offerWithdrawn(removal)), [dispatch, removal]);

    const removeSecond = () => {
        const put = (texts) => SECOND.forEach((name, at) => form.setValue(name, texts[at]));
        const removed = form.getValues(SECOND);
        put(['', '']);
        form.clearErrors(SECOND);
        release();
        setOpen(false);
        if (hasSecond) notifyWithUndo(removal, { onUndo: () => put(removed) });
    };

    return (
        <>
            <Panel isPadded>
                <ChoicePills
                    label={t('newsEditor.writtenIn')}
                    texts="newsEditor.languages"
                    choices={NEWS_LANGUAGES}
                    chosen={language}
                    onChoose={(each) => form.isSubmitting || form.setValue('language', each)}
                    style={styles.head}
                >
                    <AppText variant="label" style={styles.grow}>
                        {t('newsEditor.writtenIn')}
                    </AppText>
                </ChoicePills>
                <Version
                    form={form}
                    names={FIRST}
                    labels={[t('news.title'), t('news.body')]}
                    language={language}
                />
            </Panel>
            {isOpen ? (
                <Panel isPadded>
                    <View style={styles.head}>
                        <AppText role="heading" variant="strong" style={styles.grow}>
                            {say('heading')}
                        </AppText>
                        <GlyphButton
                            icon="trash-can-outline"
                            label={say('remove')}
                            color={colors.error}
                            disabled={form.isSubmitting}
                            onPress={removeSecond}
                        />
                    </View>
                    <Version
                        form={form}
                        names={SECOND}
                        labels={[say('title'), say('body')]}
                        language={other}
                        autoFocus={!hasSecond}
                    />
                </Panel>
            ) : (
                <Panel>
                    <MenuRow
                        icon="translate"
                        label={say('add')}
                        disabled={form.isSubmitting}
                        onPress={() => setOpen(true)}
                    />
                </Panel>
            )}
        </>
    );
};

export default VersionFields;
