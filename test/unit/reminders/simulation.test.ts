import { asLastCall, readId } from '@/domain/reminders/reminder';
import type { Notifier, ResponseHandler } from '@/ports/notifier';
import { live } from '../../simulation/life';
import type { Fault } from '../../simulation/outcome';
import { report } from '../../simulation/report';

const dropsTaken =
  (handle: ResponseHandler): ResponseHandler =>
  (response) =>
    handle(response.action === 'taken' ? { ...response, action: 'open' } : response);

/** Each is a life of seed 1 in which the fault has a chance to show. */
const PLANTED: [Fault, life: number, (real: Notifier) => Partial<Notifier>][] = [
  [
    'a name in a notification',
    1,
    (real) => ({
      schedule: (reminder) => real.schedule({ ...reminder, id: `${reminder.id}|Lithium` }),
    }),
  ],
  [
    'a notice before the cap forces it',
    2,
    (real) => ({ schedule: (reminder) => real.schedule(asLastCall(reminder)) }),
  ],
  [
    'a reminder for an answered or ended dose',
    18,
    (real) => ({ cancel: async (id) => (readId(id).isRepeat ? undefined : real.cancel(id)) }),
  ],
  [
    'reminders ending with no notice',
    2,
    (real) => ({
      schedule: async (reminder) => (reminder.repeat ? undefined : real.schedule(reminder)),
    }),
  ],
  ['more than 60 scheduled', 3, () => ({ cancel: async () => undefined })],
  [
    'an answer lost',
    2,
    (real) => ({ onResponse: (handle) => real.onResponse(dropsTaken(handle)) }),
  ],
];

it.each(PLANTED)('catches a planted fault: %s', async (fault, life, plant) => {
  const outcome = await live(1, life, (real) => ({ ...real, ...plant(real) }));
  const { lines, exitCode } = report([outcome]);
  expect(lines).toContainEqual(expect.stringContaining(`life ${life}: ${fault}`));
  expect(exitCode).toBe(1);
});
