const BlockedMembersScreen = () => null;

export default BlockedMembersScreen;
