export const gatheringsFeature = {};
