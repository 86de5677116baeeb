const GatheringsScreen = () => null;

export default GatheringsScreen;
