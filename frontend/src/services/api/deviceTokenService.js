import { Platform } from 'react-native';

import { api } from './memberCalls';

export const putDeviceToken = (token) => api.put('/device-token', { token, platform: Platform.OS });
