// Each takes the socket's member and the checked payload, and gives what the acknowledgement adds.
import { RECEIVED_EVENTS } from '../../common/events.js';
import { toOwnMessage } from '../models/room/messageShapes.js';
import { announceToMember } from '../services/announcer.js';
import { writeToRoom } from '../services/room/writer.js';

const write = async (member, action, input) => ({
    message: toOwnMessage(await writeToRoom(member, action, input)),
});

// message.send
// Member
export const postMessage = (member, input) => write(member, 'send', input);

// message.delete
// Its sender, or an editor
export const withdrawMessage = (member, input) => write(member, 'remove', input);

// message.edit
// Its sender, for 48 hours
export const editMessage = (member, input) => write(member, 'edit', input);

// message.pin
// Editor
export const setPinned = (member, input) => write(member, 'pin', input);

// poll.close
// Its sender, or an editor
export const closePoll = (member, input) => write(member, 'closePoll', input);

// poll.vote
// Member, until the poll closes
export const castVote = async (member, input) => {
    const { message } = await write(member, 'vote', input);
    return { message, poll: message.poll, rev: message.rev };
};

// message.react
// Member
export const setReaction = async (member, input) => {
    const { message } = await write(member, 'react', input);
    return { message, reactions: message.reactions, rev: message.rev };
};

// message.save
// Member. Unsaving an unknown message is accepted, and gives none.
export const setSaved = async (member, input) => {
    const { saveChanged, ...details } = await writeToRoom(member, 'save', input);
    if (saveChanged) announceToMember(member.id, RECEIVED_EVENTS.savedChanged, input);
    return details.body ? { message: toOwnMessage(details) } : {};
};
