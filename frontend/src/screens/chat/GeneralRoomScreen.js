import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSelector, useStore } from 'react-redux';

import MessageSheets from '../../components/chat/actions/MessageSheets';
import AttachmentTray from '../../components/chat/attachments/AttachmentTray';
import FailedMessagesBar from '../../components/chat/composer/FailedMessagesBar';
import RoomComposer from '../../components/chat/composer/RoomComposer';
import PinBar from '../../components/chat/list/PinBar';
import RoomHeading from '../../components/chat/list/RoomHeading';
import RoomList from '../../components/chat/list/RoomList';
import UnreadBar from '../../components/chat/list/UnreadBar';
import MessageMediaHost from '../../components/chat/media/MessageMediaHost';
import ConnectionStrip from '../../components/common/ConnectionStrip';
import ListPlaceholder from '../../components/lists/ListPlaceholder';
import NotificationOffer from '../../components/notifications/NotificationOffer';
import { AboveKeyboard } from '../../components/ui/keyboardViews';
import AboveNotices from '../../components/ui/overlays/AboveNotices';
import { KIND_ICONS } from '../../constants/messageKinds';
import { useReadMark } from '../../hooks/chat/useReadMark';
import { useRoomDraft } from '../../hooks/chat/useRoomDraft';
import { useRoomView } from '../../hooks/chat/useRoomView';
import { useSpokenArrivals } from '../../hooks/chat/useSpokenArrivals';
import { useNotices } from '../../hooks/useNotices';
import { selectHasNetwork } from '../../store/connectionSlice';
import { selectUnreadCount } from '../../store/room/roomSelectors';
import { messagesSelected, selectionEnded } from '../../store/room/selectionSlice';
import { styles } from '../../styles/screens/chat/GeneralRoomScreenStyles';

const EmptyRoom = ({ view }) => {
    const { t } = useTranslation();
    const { filter, query } = view;
    return (
        <ScrollView contentContainerStyle={styles.empty} keyboardShouldPersistTaps="handled">
            <ListPlaceholder
                list={view}
                icon={query ? 'text-search' : KIND_ICONS[filter]}
                title={t(query ? 'chat.noMatches' : `chat.empty.${filter}`)}
                help={t(query ? 'chat.noMatchesHelp' : `chat.emptyHelp.${filter}`)}
            />
        </ScrollView>
    );
};

/** Its `seq` parameter is a message to jump to; `sent` is what another screen has sent, and `compose` says that one has added to the draft. */
const GeneralRoomScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const store = useStore();
    const { notify } = useNotices();
    const view = useRoomView();
    const { filter, search, rows, showsResults, moves } = view;
    const hasNetwork = useSelector(selectHasNetwork);
    const draft = useRoomDraft();
    const sheets = useRef(null);
    const composer = useRef(null);

    const readMark = useReadMark(view);
    useSpokenArrivals(readMark.isLooking);

    useFocusEffect(useCallback(() => () => void store.dispatch(selectionEnded()), [store]));

    const handlers = useMemo(
        () => ({
            openActions: (row) => sheets.current.open(row),
            reply: (row) => row.id && !row.deletedAt && draft.replyTo(row),
            jumpTo: moves.jumpTo,
            keepInView: (row) => row.seq && moves.showRow(row.seq),
        }),
        [draft, moves]
    );

    const wantedSeq = Number(route.params?.seq);
    useEffect(() => {
        if (!Number.isInteger(wantedSeq) || wantedSeq < 1) return;
        moves.jumpTo(wantedSeq);
        navigation.setParams({ seq: undefined });
    }, [moves, navigation, wantedSeq]);

    const { clearDivider } = readMark;
    const commands = useMemo(() => {
        const showSent = (sent) => {
            if (sent === 'reply' && selectUnreadCount(store.getState()) > 0) {
                moves.clearCriteria();
                if (!moves.isAtLatest()) notify(t('chat.replyIsAtEnd'));
            } else if (sent) {
                clearDivider();
                moves.showWholeRoom();
            }
            return sent;
        };
        return {
            showSent,
            // Of several attachments only the first quotes, but together they are one reply.
            sendAttachment: (content, previous) =>
                draft.sendAttachment(content).then((sent) => showSent(previous ?? sent)),
            createPoll: () => navigation.navigate('pollComposer'),
            openSaved: () => navigation.navigate('savedMessages'),
        };
    }, [clearDivider, draft, moves, navigation, notify, store, t]);

    const sent = route.params?.sent;
    useEffect(() => {
        if (!sent) return;
        commands.showSent(sent);
        navigation.setParams({ sent: undefined });
    }, [commands, navigation, sent]);

    const compose = route.params?.compose;
    useEffect(() => {
        if (!compose) return;
        composer.current.focusAtEnd();
        navigation.setParams({ compose: undefined });
    }, [compose, navigation]);

    const offlineNote =
        showsResults && view.hasOlder
            ? t('chat.partialResults')
            : !hasNetwork && t('chat.queueNote');

    // The heading is inside: AboveKeyboard measures itself from the top of the screen.
    return (
        <AboveKeyboard style={styles.screen}>
            <AttachmentTray onSend={commands.sendAttachment}>
                <RoomHeading
                    filter={filter}
                    search={search}
                    moves={moves}
                    onOpenSaved={commands.openSaved}
                />
                <AboveNotices>
                    <ConnectionStrip note={offlineNote} />
                    {!showsResults && <PinBar onJump={moves.jumpTo} />}
                    <NotificationOffer isReading={readMark.isReading} />
                </AboveNotices>
                <MessageMediaHost rows={rows}>
                    {rows.length > 0 ? (
                        <RoomList
                            key={view.key}
                            view={view}
                            readMark={readMark}
                            handlers={handlers}
                        />
                    ) : (
                        <EmptyRoom view={view} />
                    )}
                </MessageMediaHost>

                {(showsResults || readMark.hasSkipped) && (
                    <UnreadBar isAbove={!showsResults} onPress={readMark.resumeReading} />
                )}
                <FailedMessagesBar onShow={moves.showWholeRoom} />
                <RoomComposer
                    ref={composer}
                    draft={draft}
                    onSent={commands.showSent}
                    onSendAttachment={commands.sendAttachment}
                    onCreatePoll={commands.createPoll}
                />
            </AttachmentTray>
            <MessageSheets
                ref={sheets}
                onReply={handlers.reply}
                onEdit={draft.startEdit}
                onSelect={({ id }) => store.dispatch(messagesSelected([id]))}
            />
        </AboveKeyboard>
    );
};

export default GeneralRoomScreen;
