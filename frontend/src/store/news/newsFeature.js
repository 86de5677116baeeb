export const newsFeature = {};
