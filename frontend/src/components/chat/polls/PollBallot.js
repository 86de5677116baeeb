import { useEffect, useReducer } from 'react';
import { View } from 'react-native';

import { watchClock } from '../../../../../common/clock';
import { isPollClosed } from '../../../../../common/polls';
import { useRoomActions } from '../../../hooks/chat/useRoomActions';
import { useRowTranslation } from '../../../hooks/chat/useRowTranslation';
import { useDates } from '../../../hooks/useDates';
import { POLL_WIDTH, styles } from '../../../styles/components/chat/polls/PollStyles';
import { setTimeoutUntil } from '../../../utils/timeoutUntil';
import LinkedText from '../../common/LinkedText';
import AppText from '../../ui/AppText';

import PollChoice from './PollChoice';

/** Turns true by itself at the poll's closing time. */
const usePollClosed = (poll) => {
    const [checks, checkAgain] = useReducer((count) => count + 1, 0);
    const isClosed = isPollClosed(poll);
    const { closesAt } = poll;

    useEffect(() => watchClock(checkAgain), []);
    useEffect(() => {
        if (!closesAt || isClosed) return;
        const timer = setTimeoutUntil([Date.parse(closesAt)], checkAgain);
        return () => clearTimeout(timer);
    }, [checks, closesAt, isClosed]);

    return isClosed;
};

const toggle = ({ multiple, myOptionIds }, id) => {
    if (myOptionIds.includes(id)) return myOptionIds.filter((each) => each !== id);
    return multiple ? [...myOptionIds, id] : [id];
};

const PollBallot = ({ row, isOnNavy, highlight, width, onLongPress }) => {
    const { t } = useRowTranslation();
    const dates = useDates();
    const { vote } = useRoomActions();
    const { poll } = row;
    const isClosed = usePollClosed(poll);
    // A tap on a search result shows it in the chat, also on the option that matched.
    const takesVotes = row.id && !isClosed && !highlight;
    const quietTone = isOnNavy ? 'inverseMuted' : 'muted';
    const rule = poll.multiple ? 'chat.poll.chooseAny' : 'chat.poll.chooseOne';
    const state = isClosed ? 'chat.poll.closed' : rule;
    const notes = [
        t('chat.poll.voters', { count: poll.voterCount }),
        poll.closesAt &&
            !isClosed &&
            t('chat.poll.closes', { when: dates.dayAndTime(poll.closesAt) }),
    ];

    return (
        <View style={[styles.ballot, { width: Math.min(width, POLL_WIDTH) }]}>
            <LinkedText
                text={poll.question}
                highlight={highlight}
                variant="strong"
                tone={isOnNavy ? 'inverse' : 'normal'}
            />
            <AppText variant="caption" tone={quietTone}>
                {t(row.hasPendingVote ? 'chat.poll.votePending' : state)}
            </AppText>
            <View
                role={poll.multiple ? 'group' : 'radiogroup'}
                aria-label={poll.question}
                style={highlight ? styles.found : null}
            >
                {poll.options.map((option) => (
                    <PollChoice
                        key={option.id}
                        poll={poll}
                        option={option}
                        highlight={highlight}
                        isPending={row.hasPendingVote}
                        isOnNavy={isOnNavy}
                        onVote={takesVotes ? () => vote(row.id, toggle(poll, option.id)) : null}
                        onLongPress={onLongPress}
                    />
                ))}
            </View>
            <AppText variant="caption" tone={quietTone}>
                {notes.filter(Boolean).join(' · ')}
            </AppText>
        </View>
    );
};

export default PollBallot;
