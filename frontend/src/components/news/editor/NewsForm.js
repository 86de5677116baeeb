import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDraftPictures } from '../../../hooks/news/useDraftPictures';
import { checkPictures, useNewsForm } from '../../../hooks/news/useNewsForm';
import { getDraftName } from '../../../store/news/newsDraftsSlice';
import { CARET_CLEARANCE } from '../../../styles/components/news/editor/FormattingFrameStyles';
import { styles } from '../../../styles/components/news/editor/NewsFormStyles';
import { describeProblem } from '../../../utils/failures';
import ScrollPage from '../../common/ScrollPage';
import SubmitButton from '../../forms/SubmitButton';
import { useScrollerRef } from '../../lists/sorting/SortableList';
import PillButton from '../../ui/buttons/PillButton';
import Panel from '../../ui/Panel';
import NewsDeletionDialog from '../NewsDeletionDialog';

import AlbumField from './AlbumField';
import FormattingFrame from './FormattingFrame';
import NewsDraftNote from './NewsDraftNote';
import PictureClashNote from './PictureClashNote';
import PicturesField from './PicturesField';
import ScheduleField from './ScheduleField';
import TextClashNote from './TextClashNote';
import VersionFields from './VersionFields';

// About the height of what follows the last body in its part of the form.
const BENEATH_BODY = 120;

const getSubmitLabel = (original, isForLater) => {
    if (!original) return isForLater ? 'newsEditor.schedule.submit' : 'news.publish';
    return original.publishAt && !isForLater ? 'newsEditor.schedule.now' : 'news.saveChanges';
};

/** Writes a new item, or changes `original`. All of it is a draft on the device until it is sent. */
const NewsForm = ({ draftKey, original, onDiscard }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const name = getDraftName(draftKey);
    const draft = useDraftPictures(name, original);
    const form = useNewsForm({ draftKey, original, pictures: draft.pictures });
    const { isDone, isSubmitting: isBusy } = form;
    const isForLater = useWatch({ control: form.control, name: 'publishAt' }) !== null;
    const [isDeleting, setDeleting] = useState(false);
    const scrollerRef = useScrollerRef();
    const versionsEnd = useRef(Infinity);
    const [isPastVersions, setPastVersions] = useState(false);

    const problem = form.formState.isSubmitted && !isBusy && checkPictures(draft.pictures).problem;
    const describePictureProblem = () => {
        if (draft.pictures.length === 0) return t('news.needsPicture');
        return problem.index >= 0
            ? t('newsEditor.longCaption', { number: problem.index + 1 })
            : describeProblem(t, problem);
    };

    useEffect(() => {
        if (isDone) navigation.goBack();
    }, [isDone, navigation]);

    if (isDone) return null;
    return (
        <FormattingFrame form={form} isPastBodies={isPastVersions}>
            <ScrollPage
                ref={scrollerRef}
                bottomOffset={CARET_CLEARANCE}
                scrollEventThrottle={100}
                onScroll={({ nativeEvent }) =>
                    setPastVersions(nativeEvent.contentOffset.y > versionsEnd.current)
                }
            >
                <NewsDraftNote
                    name={name}
                    original={original}
                    isBusy={isBusy}
                    onDiscard={onDiscard}
                />
                <View
                    style={styles.versions}
                    onLayout={({ nativeEvent: { layout } }) => {
                        versionsEnd.current = layout.y + layout.height - BENEATH_BODY;
                    }}
                >
                    <VersionFields form={form} />
                </View>
                <Panel isPadded>
                    <PicturesField
                        draft={draft}
                        error={problem && describePictureProblem()}
                        isLocked={isBusy}
                        scrollerRef={scrollerRef}
                    />
                </Panel>
                <Panel>
                    <AlbumField form={form} />
                    {(!original || original.publishAt || isForLater) && (
                        <ScheduleField form={form} />
                    )}
                </Panel>
                <TextClashNote form={form} />
                {original && !isBusy && <PictureClashNote item={original} />}
                <SubmitButton form={form} label={t(getSubmitLabel(original, isForLater))} />
                {original && (
                    <PillButton
                        look="plainDanger"
                        label={t('news.delete')}
                        disabled={isBusy}
                        onPress={() => setDeleting(true)}
                    />
                )}
                {isPastVersions && <View style={styles.toolbarRoom} />}
                {isDeleting && (
                    <NewsDeletionDialog id={original.id} onClose={() => setDeleting(false)} />
                )}
            </ScrollPage>
        </FormattingFrame>
    );
};

export default NewsForm;
