const GeneralRoomScreen = () => null;

export default GeneralRoomScreen;
