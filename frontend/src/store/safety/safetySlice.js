export const selectOpenReportCount = () => 0;
