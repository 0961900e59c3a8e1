import { Refusal } from './refusal';

/** Tries a rule out, so that a form can show its refusal before Save. */
export function orRefusal<Result>(rule: () => Result): Result | Refusal {
  try {
    return rule();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
