export const roomFeature = {};
