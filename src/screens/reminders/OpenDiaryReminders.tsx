/** Inside the navigation container, while the diary is open. */
export function OpenDiaryReminders() {
  return null;
}
