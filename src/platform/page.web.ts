// Prepares the page of a production build. It wraps Expo's chunk loader, so Expo comes first.
import 'expo';

declare global {
  /** Metro's hook for fetching the chunk behind an `import()`. */
  var __loadBundleAsync: (path: string) => Promise<void>;
}

/**
 * Modules that several lazy chunks use are bundled into one shared chunk. The build takes it off
 * the start-up path and leaves its address in the page, so it must arrive before any of them.
 */
function loadSharedChunkOnDemand() {
  const shared = document.querySelector<HTMLMetaElement>('meta[name="shared-chunk"]')?.content;
  if (!shared) return;
  const load = globalThis.__loadBundleAsync;
  globalThis.__loadBundleAsync = (path) => load(shared).then(() => load(path));
}

/** Long enough for the first screen to have the network and the processor to itself. */
const OFFLINE_COPY_DELAY_MS = 1000;

function keepOfflineCopy() {
  // A browser may refuse, as in a private window. The app then works while its host is reachable.
  navigator.serviceWorker?.register('./service-worker.js').catch(() => undefined);
}

if (!__DEV__) {
  loadSharedChunkOnDemand();
  setTimeout(keepOfflineCopy, OFFLINE_COPY_DELAY_MS);
}
