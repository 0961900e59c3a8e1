export interface ScreenPrivacy {
  /** Keeps the app out of screenshots, recordings and Recents. Rejects before a window exists. */
  setProtected(on: boolean): Promise<void>;
}
