export default { chooseTime: 'Choose a date and time', clearTime: 'Clear the date and time' };
