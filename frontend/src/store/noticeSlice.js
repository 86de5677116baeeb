import { createSlice } from '@reduxjs/toolkit';

export const noticeSlice = createSlice({
    name: 'notice',
    initialState: { text: null },
    reducers: {
        noticeShown: (_, { payload: text }) => ({ text }),
        noticeDismissed: () => ({ text: null }),
    },
    selectors: { selectNotice: (state) => state.text },
});

export const { noticeShown, noticeDismissed } = noticeSlice.actions;
export const { selectNotice } = noticeSlice.selectors;
