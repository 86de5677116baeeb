const PersonAvatar = () => null;

export default PersonAvatar;
