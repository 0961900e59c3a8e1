import { loadPainter } from '@/report/graph/painter';

/** With the graph's library, so that an idle moment readies both. */
export async function loadMoodScreen() {
  const [{ MoodScreen }] = await Promise.all([import('./MoodScreen'), loadPainter()]);
  return MoodScreen;
}
