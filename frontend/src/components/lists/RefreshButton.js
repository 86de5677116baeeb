// Every phone can pull its list, and screen readers have a gesture for that.
const RefreshButton = () => null;

export default RefreshButton;
