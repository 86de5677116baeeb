import { openURL } from 'expo-linking';

/** Props that make a Text open `href` outside the app. */
export const getLinkProps = (href, { onFailure, onLongPress }) => ({
    role: 'link',
    onPress: () => openURL(href).catch(onFailure),
    onLongPress,
});
