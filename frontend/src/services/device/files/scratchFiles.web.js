export const dropScratchFile = ({ uri }) => URL.revokeObjectURL(uri);
