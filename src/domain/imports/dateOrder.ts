import type { DateOrder, WrittenDate } from './cells/dates';
import type { Question } from './reading';

/** One date that reads only one way settles the whole file, unless another says the opposite. */
export function settleDateOrder(dates: readonly WrittenDate[]): DateOrder | Question {
  const orders = new Set<DateOrder>();
  let question: Question | undefined;
  for (const { written, dayFirst, monthFirst } of dates) {
    if (dayFirst === monthFirst) continue;
    if (dayFirst && monthFirst) question ??= { about: 'dateOrder', written, dayFirst, monthFirst };
    else orders.add(dayFirst ? 'dayFirst' : 'monthFirst');
  }
  const [order = 'dayFirst'] = orders;
  return question && orders.size !== 1 ? question : order;
}
