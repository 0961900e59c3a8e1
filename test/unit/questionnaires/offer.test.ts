import { offerDays } from '@/domain/questionnaires/offer';
import { fakeClock } from '../../fakes/clock';
import { visitOn } from '../../support/visits';

const visit = visitOn('2027-04-16', { time: '10:30' });
const WEEK = { from: '2027-04-09', to: '2027-04-16' };

it.each([
  ['2027-04-08T23:59', undefined],
  ['2027-04-09T00:00', WEEK],
  ['2027-04-16T10:29', WEEK],
  ['2027-04-16T10:30', undefined],
])('at %s the offer covers %p', (now, days) => {
  expect(offerDays(visit, fakeClock(now).now())).toEqual(days);
});

it('makes no offer for a cancelled visit', () => {
  expect(
    offerDays({ ...visit, cancelled: true }, fakeClock('2027-04-15T08:00').now()),
  ).toBeUndefined();
});
