/** The storage under the fake database and keystore, so that one fault strikes both. */
export function fakeDisk() {
  let fault: { kind: 'powerCut' | 'full' | 'oneFailure'; after: number } | null = null;
  let struck = false;

  const isDue = () => fault !== null && disk.writes >= fault.after;
  const plan = (kind: NonNullable<typeof fault>['kind'], writes: number) => {
    fault = { kind, after: disk.writes + writes };
    struck = false;
  };

  function check() {
    if (fault?.kind !== 'powerCut' || !isDue()) return;
    struck = true;
    throw new Error('The power is off');
  }

  const disk = {
    /** Keystore writes and SQL statements that change something, COMMIT included. */
    writes: 0,

    /** After this many more writes, nothing can be read or written, and the last is never answered. */
    cutPowerAfter: (writes: number) => plan('powerCut', writes),
    /** After this many more writes, every write fails. */
    fill: (after = 0) => plan('full', after),
    failNextWrite: () => plan('oneFailure', 0),
    /** Power and room are back. Returns whether the fault had struck. */
    mend() {
      fault = null;
      return struck;
    },

    read<Result>(job: () => Result): Result {
      check();
      return job();
    },

    write<Result>(job: () => Result): Result {
      check();
      if (isDue()) {
        struck = true;
        if (fault?.kind === 'full') throw new Error('database or disk is full');
        fault = null;
        throw new Error('disk I/O error');
      }
      const result = job();
      disk.writes++;
      check();
      return result;
    },
  };
  return disk;
}

export type FakeDisk = ReturnType<typeof fakeDisk>;
