import { Platform } from 'react-native';

export const HERE = Platform.OS === 'web' ? 'in this browser' : 'on this phone';
