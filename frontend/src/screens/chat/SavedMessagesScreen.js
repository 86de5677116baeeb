const SavedMessagesScreen = () => null;

export default SavedMessagesScreen;
