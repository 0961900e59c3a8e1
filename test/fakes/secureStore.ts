import type { SecureStoreOptions } from 'expo-secure-store';

/** Stands in for expo-secure-store, with the awkward behaviour of the keychain under it. */
export function fakeSecureStore() {
  const items = new Map<
    string,
    { value: string; options: SecureStoreOptions; enrolment: number }
  >();
  const place = (name: string, options: SecureStoreOptions) => `${options.keychainService}/${name}`;
  const phone = { items, deletesFail: false, enrolment: 1 };

  return {
    phone,
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
    canUseBiometricAuthentication: () => phone.enrolment > 0,

    /** An item keeps the options, and the enrolled biometrics, of its first write. */
    async setItemAsync(name: string, value: string, options: SecureStoreOptions) {
      const first = items.get(place(name, options)) ?? { options, enrolment: phone.enrolment };
      items.set(place(name, options), { ...first, value });
    },

    async getItemAsync(name: string, options: SecureStoreOptions) {
      const item = items.get(place(name, options));
      if (item?.options.requireAuthentication && item.enrolment !== phone.enrolment) return null;
      return item?.value ?? null;
    },

    /** Resolves even when it failed. */
    async deleteItemAsync(name: string, options: SecureStoreOptions) {
      if (!phone.deletesFail) items.delete(place(name, options));
    },
  };
}
