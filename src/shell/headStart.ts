/** A phone opens SQLite at once, and needs the app registered before this returns. */
export const giveDatabaseHeadStart = (startApp: () => void): void => startApp();
