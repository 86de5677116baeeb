import { useEffect, useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import { foldText } from '../../../../common/folding';
import { fetchWriters } from '../../services/api/roomService';
import { canMention, listKnownWriters } from '../../store/room/mentions';
import { toMention } from '../../store/room/roomDraft';
import { selectIsCaughtUp } from '../../store/room/roomSlice';
import { completeMention, findMentions, findTypedMention } from '../../utils/text/mentions';
import { useSettledValue } from '../useSettledValue';

// More would leave no messages above a phone's keyboard.
const MOST_SUGGESTIONS = 4;
const STEPS = { ArrowDown: 1, ArrowUp: -1 };

// The device's own people show at once, and are all there is offline. The server's follow them.
const useWriters = (query) => {
    const store = useStore();
    const isOpen = query !== null;
    const isOnline = useSelector(selectIsCaughtUp);
    const asked = useSettledValue(query?.trim());
    const [fetched, setFetched] = useState([]);
    const known = useMemo(
        () => (isOpen ? listKnownWriters(store.getState()) : []),
        [isOpen, store]
    );

    useEffect(() => {
        if (asked === undefined || !isOnline) return;
        let isCurrent = true;
        fetchWriters(asked || undefined).then(
            ({ items }) => isCurrent && setFetched(items),
            () => {}
        );
        return () => (isCurrent = false);
    }, [asked, isOnline]);

    if (!isOpen) return [];
    const wanted = foldText(query);
    const byId = new Map([...known, ...fetched].map((person) => [person.id, person]));
    const findAt = ({ displayName }) => foldText(displayName).indexOf(wanted);
    return [...byId.values()]
        .filter((person) => findAt(person) >= 0 && canMention(store.getState(), person))
        .sort((one, other) => Math.sign(findAt(one)) - Math.sign(findAt(other)))
        .slice(0, MOST_SUGGESTIONS);
};

/**
 * The people for the "@" that is being typed in a field, which takes `fieldProps`. `mentioned` are
 * those already chosen, and `onChange(text, added)` gets the text with any that are new.
 */
export const useMentionSuggestions = (text, mentioned, onChange) => {
    // `isPlaced` until the field has moved its caret there.
    const [caret, setCaret] = useState({ at: Infinity });
    const [dismissedAt, setDismissedAt] = useState(null);
    const [active, setActive] = useState(null);

    const typed = findTypedMention(text, caret.at);
    if (!typed && dismissedAt !== null) setDismissedAt(null);
    const isOpen =
        typed &&
        typed.start !== dismissedAt &&
        !findMentions(text, mentioned).some(({ start }) => start === typed.start);
    const people = useWriters(isOpen ? typed.query : null);
    const activePerson = people.find(({ id }) => id === active) ?? people[0];

    const placeCaret = (at) => setCaret({ at, isPlaced: true });

    const choose = (person) => {
        const completed = completeMention(text, typed, person);
        onChange(completed.text, [toMention(person)]);
        placeCaret(completed.caret);
        setActive(null);
    };

    const takeKey = (key) => {
        if (!activePerson) return false;
        if (key === 'Enter' || key === 'Tab') choose(activePerson);
        else if (key === 'Escape') setDismissedAt(typed.start);
        else if (key in STEPS) {
            setActive(people.at((people.indexOf(activePerson) + STEPS[key]) % people.length).id);
        } else return false;
        return true;
    };

    return {
        people,
        activePerson,
        choose,
        placeCaret,
        fieldProps: {
            takeKey,
            selection: caret.isPlaced ? { start: caret.at, end: caret.at } : undefined,
            // The key that chooses a person also reports where the caret was before.
            onSelectionChange: ({ nativeEvent: { selection } }) =>
                setCaret((last) =>
                    last.isPlaced && last !== caret ? last : { at: selection.end }
                ),
            onChangeText: (changed) => {
                if (caret.isPlaced) setCaret({ at: caret.at + changed.length - text.length });
                onChange(changed, []);
            },
        },
    };
};
