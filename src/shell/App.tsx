import type { InitialState } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { RestoredToast } from '@/screens/backup/RestoredToast';
import { CrashBoundary } from '@/screens/crash/CrashBoundary';
import { CrashReporting } from '@/screens/crash/CrashReporting';
import { LockGate } from '@/screens/lock/LockGate';
import { ReminderService } from '@/screens/reminders/ReminderService';
import { DeviceProvider } from '@/screens/common/device';
import { DiaryProvider } from '@/screens/common/diary';
import type { Ports } from '@/ports';
import { DialogProvider } from '@/ui/dialogs';
import { TapShield } from '@/ui/TapShield';
import { ToastProvider } from '@/ui/toast';
import { type Bookmark, Navigation } from './Navigation';

function createBookmark(): Bookmark {
  let kept: InitialState | undefined;
  return {
    read: () => kept,
    keep(state) {
      kept = state;
    },
  };
}

export function App({ ports }: { ports: Ports }) {
  const [bookmark] = useState(createBookmark);
  const startAtToday = () => bookmark.keep(undefined);

  useEffect(() => {
    // What is left after a failed sweep goes at the next launch.
    ports.temporaryFiles.sweep().catch(() => undefined);
  }, [ports]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="auto" />
      <DeviceProvider ports={ports}>
        <CrashBoundary onReset={startAtToday}>
          <ReminderService>
            <LockGate onDiaryReplaced={startAtToday}>
              {(diary) => (
                // Dialogs and toasts live inside the gate, so that locking takes them away too.
                <DiaryProvider diary={diary}>
                  <CrashReporting />
                  <CrashBoundary onReset={startAtToday}>
                    <DialogProvider>
                      <ToastProvider>
                        <Navigation bookmark={bookmark} />
                        <RestoredToast />
                      </ToastProvider>
                    </DialogProvider>
                  </CrashBoundary>
                </DiaryProvider>
              )}
            </LockGate>
          </ReminderService>
        </CrashBoundary>
      </DeviceProvider>
      <TapShield />
    </SafeAreaProvider>
  );
}
