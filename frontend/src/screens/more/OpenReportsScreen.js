const OpenReportsScreen = () => null;

export default OpenReportsScreen;
