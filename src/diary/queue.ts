/** Runs jobs one at a time, in order. A job that fails does not stop the next. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Result | Promise<Result>): Promise<Result> => {
    const result = last.then(job);
    last = result.then(forget, forget);
    return result;
  };
}

// The queue must not keep the last job's result, which may be decrypted text.
const forget = () => undefined;
