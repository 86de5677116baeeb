import { api } from './memberCalls';
import { requestSignIn } from './signInKeeper';
import { callAsVisitor } from './transport';

const postAsVisitor = (url) => (data) => callAsVisitor({ method: 'post', url, data });

export const postRegistration = (details) => requestSignIn('/auth/register', details);
export const postCredentials = (credentials) => requestSignIn('/auth/login', credentials);

export const requestResetLink = postAsVisitor('/auth/password-reset');
export const checkResetLink = postAsVisitor('/auth/password-reset/check');
export const setNewPassword = postAsVisitor('/auth/password-reset/confirm');
export const requestEmailChange = (details) => api.post('/auth/email-change', details);
export const confirmEmailChange = postAsVisitor('/auth/email-change/confirm');

export const fetchAccount = () => api.get('/account');
export const patchAccount = (changes) => api.patch('/account', changes);
export const putPassword = (passwords) => api.put('/account/password', passwords);
export const putEmail = (details) => api.put('/account/email', details);
export const destroyAccount = (proof) => api.delete('/account', proof);
export const postEditorClaim = (claim) => api.post('/account/claim-editor', claim);
