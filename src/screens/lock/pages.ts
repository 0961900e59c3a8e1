/** Where the first screen, Unlock and the cannot-open screens can lead. */
export type Page = 'setLock' | 'forgot' | 'restore' | 'erase' | 'help';

export interface Opens {
  open: (page: Page) => void;
}
