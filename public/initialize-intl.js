// The first use of Intl loads locale and time zone data synchronously. This script triggers that
// while the main bundle is still being fetched and compiled on other threads.
new Intl.DateTimeFormat(undefined, { dateStyle: 'full', timeStyle: 'short' }).format();
