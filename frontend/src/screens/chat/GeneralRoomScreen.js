import { useCallback, useEffect, useLayoutEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import AttachmentTray from '../../components/chat/AttachmentTray';
import MessageMediaHost from '../../components/chat/MessageMediaHost';
import MessageSheets from '../../components/chat/MessageSheets';
import RoomComposer from '../../components/chat/RoomComposer';
import RoomHeading from '../../components/chat/RoomHeading';
import RoomList from '../../components/chat/RoomList';
import ConnectionStrip from '../../components/common/ConnectionStrip';
import ListStandIn from '../../components/common/ListStandIn';
import AboveKeyboard from '../../components/ui/AboveKeyboard';
import { KIND_ICONS } from '../../constants/messageKinds';
import { SCREENS, TABS } from '../../constants/screens';
import { useReadMark } from '../../hooks/useReadMark';
import { useRoomDraft } from '../../hooks/useRoomDraft';
import { useRoomRows } from '../../hooks/useRoomRows';
import { useRoomView } from '../../hooks/useRoomView';
import { styles } from '../../styles/screens/chat/GeneralRoomScreenStyles';

const EmptyRoom = ({ room, view: { filter, query } }) => {
    const { t } = useTranslation();
    return (
        <ScrollView contentContainerStyle={styles.empty} keyboardShouldPersistTaps="handled">
            <ListStandIn
                isLoading={room.isLoading}
                failure={room.failure}
                onRetry={room.reload}
                icon={query ? 'text-search' : KIND_ICONS[filter]}
                title={t(query ? 'chat.noMatches' : `chat.empty.${filter}`)}
                help={t(query ? 'chat.noMatchesHelp' : `chat.emptyHelp.${filter}`)}
            />
        </ScrollView>
    );
};

/** Its `seq` parameter is a message to jump to. */
const GeneralRoomScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const view = useRoomView();
    const { filter, search, query, aroundSeq, isNarrowed, moves } = view;
    const room = useRoomRows({ filter, query, aroundSeq });
    const draft = useRoomDraft();
    const sheets = useRef(null);

    // Read by handlers that must keep their identity, or every row would render again.
    const shown = useRef(null);
    useLayoutEffect(() => {
        shown.current = {
            rows: isNarrowed ? [] : room.rows,
            aroundSeq,
            isSearching: isNarrowed || search !== null,
        };
    });

    const goTo = useCallback(
        (target) => {
            const isLoaded = shown.current.rows.some(({ seq }) => seq === target.seq);
            moves.showInRoom(target, isLoaded ? shown.current.aroundSeq : target.seq);
        },
        [moves]
    );
    const readMark = useReadMark(
        useCallback((seq) => shown.current.isSearching || goTo({ seq }), [goTo])
    );

    const handlers = useMemo(
        () => ({
            openActions: (row) => sheets.current.open(row),
            reply: (row) => row.id && !row.deletedAt && draft.replyTo(row),
            jumpTo: (seq) => goTo({ seq, isJump: true }),
        }),
        [draft, goTo]
    );

    const wantedSeq = Number(route.params?.seq);
    useEffect(() => {
        if (!Number.isInteger(wantedSeq) || wantedSeq < 1) return;
        handlers.jumpTo(wantedSeq);
        navigation.setParams({ seq: undefined });
    }, [handlers, navigation, wantedSeq]);

    const { clearDivider } = readMark;
    const commands = useMemo(() => {
        const showSent = () => {
            clearDivider();
            moves.showWholeRoom();
        };
        return {
            showSent,
            sendAttachment: (content) => draft.sendAttachment(content).then(showSent),
            createPoll: () => {
                showSent();
                navigation.navigate(SCREENS.pollComposer);
            },
            openSaved: () =>
                navigation.navigate(TABS.more, {
                    screen: SCREENS.savedMessages,
                    initial: false,
                    pop: true,
                }),
        };
    }, [clearDivider, draft, moves, navigation]);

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
                <ConnectionStrip note={t('chat.queueNote')} />
                <MessageMediaHost rows={room.rows}>
                    {room.rows.length > 0 ? (
                        <RoomList
                            key={`${filter} ${aroundSeq} ${query}`}
                            room={room}
                            view={view}
                            readMark={readMark}
                            handlers={handlers}
                        />
                    ) : (
                        <EmptyRoom room={room} view={view} />
                    )}
                </MessageMediaHost>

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
