export const getTextFlow = (direction) => ({ dir: direction, style: { textAlign: 'start' } });

export const getInputFlow = getTextFlow;
