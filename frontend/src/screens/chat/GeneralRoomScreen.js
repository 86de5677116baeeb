import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSelector } from 'react-redux';

import MessageSheets from '../../components/chat/actions/MessageSheets';
import AttachmentTray from '../../components/chat/attachments/AttachmentTray';
import FailedMessagesBar from '../../components/chat/composer/FailedMessagesBar';
import RoomComposer from '../../components/chat/composer/RoomComposer';
import RoomHeading from '../../components/chat/list/RoomHeading';
import RoomList from '../../components/chat/list/RoomList';
import MessageMediaHost from '../../components/chat/media/MessageMediaHost';
import ConnectionStrip from '../../components/common/ConnectionStrip';
import ListStandIn from '../../components/common/ListStandIn';
import AboveKeyboard from '../../components/ui/AboveKeyboard';
import { KIND_ICONS } from '../../constants/messageKinds';
import { SCREENS } from '../../constants/screens';
import { useReadMark } from '../../hooks/useReadMark';
import { useRoomDraft } from '../../hooks/useRoomDraft';
import { useRoomView } from '../../hooks/useRoomView';
import { useSpokenArrivals } from '../../hooks/useSpokenArrivals';
import { selectHasNetwork } from '../../store/connectionSlice';
import { styles } from '../../styles/screens/chat/GeneralRoomScreenStyles';

const EmptyRoom = ({ view: { filter, query, isLoading, failure, reload } }) => {
    const { t } = useTranslation();
    return (
        <ScrollView contentContainerStyle={styles.empty} keyboardShouldPersistTaps="handled">
            <ListStandIn
                isLoading={isLoading}
                failure={failure}
                onRetry={reload}
                icon={query ? 'text-search' : KIND_ICONS[filter]}
                title={t(query ? 'chat.noMatches' : `chat.empty.${filter}`)}
                help={t(query ? 'chat.noMatchesHelp' : `chat.emptyHelp.${filter}`)}
            />
        </ScrollView>
    );
};

/** Its `seq` parameter is a message to jump to; `hasSent` says that another screen has sent one. */
const GeneralRoomScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const view = useRoomView();
    const { filter, search, rows, moves } = view;
    const hasNetwork = useSelector(selectHasNetwork);
    const draft = useRoomDraft();
    const sheets = useRef(null);

    const readMark = useReadMark(view);
    useSpokenArrivals(readMark.isLooking);

    const handlers = useMemo(
        () => ({
            openActions: (row) => sheets.current.open(row),
            reply: (row) => row.id && !row.deletedAt && draft.replyTo(row),
            jumpTo: moves.jumpTo,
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
        const showSent = () => {
            clearDivider();
            moves.showWholeRoom();
        };
        return {
            showSent,
            sendAttachment: (content) => draft.sendAttachment(content).then(showSent),
            createPoll: () => navigation.navigate(SCREENS.pollComposer),
            openSaved: () => navigation.navigate(SCREENS.savedMessages),
        };
    }, [clearDivider, draft, moves, navigation]);

    const hasSent = route.params?.hasSent;
    useEffect(() => {
        if (!hasSent) return;
        commands.showSent();
        navigation.setParams({ hasSent: undefined });
    }, [commands, hasSent, navigation]);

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
                <ConnectionStrip note={!hasNetwork && t('chat.queueNote')} />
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

                <FailedMessagesBar />
                <RoomComposer
                    draft={draft}
                    onSent={commands.showSent}
                    onSendAttachment={commands.sendAttachment}
                    onCreatePoll={commands.createPoll}
                />
            </AttachmentTray>
            <MessageSheets ref={sheets} onReply={handlers.reply} />
        </AboveKeyboard>
    );
};

export default GeneralRoomScreen;
