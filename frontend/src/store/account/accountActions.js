import { createAction } from '@reduxjs/toolkit';

/** `{ account, stored }`: a member's part of the app opens with what the device kept, by name. */
export const accountOpened = createAction('account/opened');

/** `{ reason }`: every slice that holds a member's data goes back to its initial state. */
export const accountClosed = createAction('account/closed');

export const accountUpdated = createAction('account/updated');
