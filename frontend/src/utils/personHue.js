import { PERSON_HUES } from '../constants/theme';

/** The name of a person's colour. It comes from their id, so it is the same on every device. */
export const getPersonHue = ({ id }) => {
    const hash = [...String(id)].reduce((sum, char) => (sum * 31 + char.charCodeAt(0)) % 65521, 0);
    return PERSON_HUES[hash % PERSON_HUES.length];
};
