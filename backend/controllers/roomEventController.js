// Each takes the socket's member and the checked payload, and gives what the acknowledgement adds.
import { RECEIVED_EVENTS } from '../../common/events.js';
import { toOwnMessage } from '../models/messageShapes.js';
import { announceToMember } from '../services/announcer.js';
import { writeToRoom } from '../services/room/writer.js';

// message.send
// Member
export const postMessage = async (member, input) => ({
    message: toOwnMessage(await writeToRoom(member, 'send', input)),
});

// message.delete
// Its sender, or an editor
export const withdrawMessage = (member, input) => writeToRoom(member, 'remove', input);

const choose = async (member, action, input, choice) => {
    const { changed, ...totals } = await writeToRoom(member, action, input);
    const { messageId } = input;
    if (changed) {
        announceToMember(member.id, RECEIVED_EVENTS.choiceChanged, {
            messageId,
            ...choice,
            ...totals,
        });
    }
    return totals;
};

// poll.vote
// Member, until the poll closes
export const castVote = async (member, input) => {
    const choice = { myOptionIds: input.optionIds };
    const { poll, rev } = await choose(member, 'vote', input, choice);
    return { poll: { ...poll, ...choice }, rev };
};

// message.react
// Member
export const setReaction = (member, input) =>
    choose(member, 'react', input, { myReaction: input.emoji });

// message.save
// Member
export const setSaved = async (member, input) => {
    const { changed } = await writeToRoom(member, 'save', input);
    if (changed) announceToMember(member.id, RECEIVED_EVENTS.savedChanged, input);
    return {};
};
