import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { pickVersion } from '../../../../../common/newsVersions';
import { SCREENS } from '../../../constants/screens';
import { useDates } from '../../../hooks/useDates';
import { useLanguage } from '../../../hooks/useLanguage';
import { useNotices } from '../../../hooks/useNotices';
import { publishScheduledItem } from '../../../store/news/publishing';
import { isolate } from '../../../utils/text/bidi';
import Picture from '../../pictures/Picture';
import ActionSheet from '../../ui/overlays/ActionSheet';
import NewsDeletionDialog from '../NewsDeletionDialog';

import WaitingCard from './WaitingCard';

const ScheduledCard = ({ item }) => {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const dates = useDates();
    const { notify, notifyFailure } = useNotices();
    const [overlay, setOverlay] = useState(null);
    const { title } = pickVersion(item, useLanguage());
    const close = () => setOverlay(null);
    const edit = () => navigation.navigate(SCREENS.newsEditor, { id: item.id });
    const publish = () =>
        dispatch(publishScheduledItem(item.id)).then(
            () => notify(t('news.published')),
            notifyFailure
        );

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

export default ScheduledCard;
