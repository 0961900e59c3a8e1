import { AuthenticationType, supportedAuthenticationTypesAsync } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import type { Biometrics } from '@/ports/biometrics';

const NAME = 'biometric-key';

const options = {
  // Android drops a whole service when its key is invalidated, so this one stands alone.
  keychainService: 'biometrics',
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  requireAuthentication: true,
  authenticationPrompt: 'Unlock your diary',
};

export const biometrics: Biometrics = {
  async method() {
    if (!SecureStore.canUseBiometricAuthentication()) return null;
    if (Platform.OS !== 'ios') return 'fingerprint or face';
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'Face ID' : 'Touch ID';
  },

  async keep(secret) {
    // iOS would update an old item in place, still tied to the biometrics of its day.
    await biometrics.forget();
    await SecureStore.setItemAsync(NAME, secret, options);
  },

  read: () => SecureStore.getItemAsync(NAME, options),
  forget: () => SecureStore.deleteItemAsync(NAME, options),
};
