import OperatorError from '../../utils/OperatorError.js';

export const refuseToReplace = () =>
    new OperatorError('There is already a forum here. Add --replace to erase it and restore.');
