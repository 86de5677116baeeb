const ReminderListScreen = () => null;

export default ReminderListScreen;
