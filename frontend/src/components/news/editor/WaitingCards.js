import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { pickVersion } from '../../../../../common/newsVersions';
import { clipText } from '../../../../../common/text';
import { colors } from '../../../constants/theme';
import { useDraftPictures } from '../../../hooks/news/useDraftPictures';
import { useDates } from '../../../hooks/useDates';
import { useLanguage } from '../../../hooks/useLanguage';
import { useNotices } from '../../../hooks/useNotices';
import { deleteDraftWithUndo } from '../../../store/news/draftList';
import { getDraftName } from '../../../store/news/newsDraftsSlice';
import { publishScheduledItem } from '../../../store/news/publishing';
import { styles } from '../../../styles/components/news/editor/WaitingCardStyles';
import { isolate } from '../../../utils/text/bidi';
import Picture from '../../pictures/Picture';
import AppText from '../../ui/AppText';
import GlyphButton from '../../ui/buttons/GlyphButton';
import Tappable from '../../ui/buttons/Tappable';
import Glyph from '../../ui/Glyph';
import ActionSheet from '../../ui/overlays/ActionSheet';
import Panel from '../../ui/Panel';
import WrittenText from '../../ui/WrittenText';
import NewsDeletionDialog from '../NewsDeletionDialog';

import DraftPicture from './DraftPicture';

/** A draft or a scheduled item in the editor's list. `action` is its button's props. */
const WaitingCard = ({ cover, title, note, action, onPress }) => (
    <Panel style={styles.card}>
        <Tappable onPress={onPress} style={styles.opener}>
            <View style={styles.cover}>
                {cover ?? <Glyph name="image-outline" color={colors.outline} />}
            </View>
            <View style={styles.texts}>
                <WrittenText variant="strong" numberOfLines={2} text={title} />
                {note ? (
                    <AppText variant="small" tone="muted">
                        {note}
                    </AppText>
                ) : null}
            </View>
        </Tappable>
        <GlyphButton {...action} />
    </Panel>
);

const LONGEST_NAME = 120;

/** `draft` is one of `selectNewDrafts`. */
export const DraftCard = ({ draft: { key, text = {}, changedAt } }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const dates = useDates();
    const { attempt } = useNotices();
    const [cover] = useDraftPictures(getDraftName(key)).pictures;
    const words = [text.title, text.translatedTitle, text.body].find((each) => each?.trim());
    const title = words ? clipText(words.trim(), LONGEST_NAME) : t('newsEditor.untitled');

    return (
        <WaitingCard
            cover={cover && <DraftPicture picture={cover} />}
            title={title}
            note={changedAt && dates.dayAndTime(changedAt)}
            action={{
                icon: 'trash-can-outline',
                label: t('newsEditor.drafts.delete', { title: isolate(title) }),
                onPress: () => attempt(deleteDraftWithUndo(key)),
            }}
            onPress={() => navigation.navigate('newsEditor', { draft: key })}
        />
    );
};

export const ScheduledCard = ({ item }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const dates = useDates();
    const { attempt } = useNotices();
    const [overlay, setOverlay] = useState(null);
    const { title } = pickVersion(item, useLanguage());
    const close = () => setOverlay(null);
    const edit = () => navigation.navigate('newsEditor', { id: item.id });
    const publish = () => attempt(publishScheduledItem(item.id), t('news.published'));

    const actions = [
        { icon: 'pencil-outline', label: t('newsEditor.schedule.change'), onPress: edit },
        { icon: 'publish', label: t('newsEditor.schedule.now'), onPress: publish },
        {
            icon: 'trash-can-outline',
            label: t('news.delete'),
            isDestructive: true,
            onPress: () => setOverlay('deletion'),
        },
    ];

    return (
        <>
            <WaitingCard
                cover={<Picture media={item.images[0]} style={StyleSheet.absoluteFill} />}
                title={title}
                note={dates.dayAndTime(item.publishAt)}
                action={{
                    icon: 'dots-vertical',
                    label: t('newsEditor.drafts.actions', { title: isolate(title) }),
                    onPress: () => setOverlay('actions'),
                }}
                onPress={edit}
            />
            {overlay === 'actions' && (
                <ActionSheet title={isolate(title)} actions={actions} onClose={close} />
            )}
            {overlay === 'deletion' && <NewsDeletionDialog id={item.id} onClose={close} />}
        </>
    );
};
