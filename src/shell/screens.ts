import type { ComponentType } from 'react';
import { backupScreens } from '@/screens/backup/routes';
import { checkInScreens } from '@/screens/checkIn/routes';
import { exportScreens } from '@/screens/export/routes';
import { helpScreens } from '@/screens/help/routes';
import { importScreens } from '@/screens/import/routes';
import { lockScreens } from '@/screens/lock/routes';
import { medsScreens } from '@/screens/meds/routes';
import { loadMoodScreen } from '@/screens/mood/routes';
import { moreScreens } from '@/screens/more/routes';
import { questionnairesScreens } from '@/screens/questionnaires/routes';
import { remindersScreens } from '@/screens/reminders/routes';
import { scanScreens } from '@/screens/scan/routes';
import { searchScreens } from '@/screens/search/routes';
import type { Routes, ScreenLoaders } from '@/screens/common/navigation';
import { idle } from '@/screens/common/idle';
import { visitsScreens } from '@/screens/visits/routes';
import { lazyScreen } from '@/screens/common/lazyScreen';

const loaders: ScreenLoaders<Exclude<keyof Routes, 'Tabs'>> = {
  ...checkInScreens,
  ...helpScreens,
  ...searchScreens,
  ...visitsScreens,
  ...medsScreens,
  ...questionnairesScreens,
  ...exportScreens,
  ...scanScreens,
  ...remindersScreens,
  ...lockScreens,
  ...backupScreens,
  ...importScreens,
  ...moreScreens,
};

export const stackScreens = new Map(
  Object.entries(loaders).map(([name, load]) => [
    name as keyof Routes,
    lazyScreen(load as () => Promise<ComponentType<object>>),
  ]),
);

export const lazyTabs = {
  Visits: lazyScreen(async () => (await import('@/screens/visits/VisitsScreen')).VisitsScreen),
  Meds: lazyScreen(async () => (await import('@/screens/meds/MedsScreen')).MedsScreen),
  Mood: lazyScreen(loadMoodScreen),
  More: lazyScreen(async () => (await import('@/screens/more/MoreScreen')).MoreScreen),
};

/** Readies what is one tap from Today, a screen per idle moment. */
export async function preloadWhenIdle(signal: AbortSignal) {
  const near = [
    stackScreens.get('CheckIn'),
    ...Object.values(lazyTabs),
    stackScreens.get('HelpNow'),
  ];
  for (const screen of near) {
    await idle();
    if (signal.aborted) return;
    // Opening the screen tries again, and reports the fault if it lasts.
    await screen?.preload().catch(() => undefined);
  }
}
