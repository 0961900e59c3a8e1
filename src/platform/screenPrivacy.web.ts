import type { ScreenPrivacy } from '@/ports/screenPrivacy';

/** A page cannot stop a screenshot. */
export const screenPrivacy: ScreenPrivacy = { setProtected: () => Promise.resolve() };
