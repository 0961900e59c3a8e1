import { remindersOf } from '@/diary/reminders/Reminders';
import { devicePorts } from './devicePorts';

// Android drops a task that is not yet defined when its event arrives, so this cannot wait for React.
devicePorts.notifier.onBackgroundResponse((response) => remindersOf(devicePorts).respond(response));
