import { saveCheckIn } from '@/diary/checkIns';
import { answerDoses, undoAnswers } from '@/diary/medications/answers';
import type { Diary } from '@/diary/storage/Diary';
import { saveBooking, setCancelled } from '@/diary/visits';
import { Refusal } from '@/domain/refusal';
import type { Alarm } from '../fakes/alarms';
import { DAY, HOUR, midnightOf, MINUTE, type Wall } from '../fakes/wallTime';
import { checkDoses } from './diaryChecks';
import type { Dose, Model } from './model';
import { Violation } from './outcome';
import type { Phone } from './phone';
import { checkPlan, CLINIC, isAdrift, kindOf, minuteOf } from './planChecks';
import { dayText, newRoutine, type Scene, timeText } from './prescriptions';
import type { Random } from './random';
import type { Score } from './score';

export type Errand = (scene: Scene) => Promise<void> | void;

export const bookVisit: Errand = ({ tx, model, random, now }) => {
  const [next] = model.visits.filter(({ at }) => at > now);
  if (next && random.chance(15)) {
    setCancelled(tx, next.id, true);
    model.visits = model.visits.filter((visit) => visit !== next);
  }
  const id = tx.newId();
  const at = midnightOf(now) + random.between(1, 120) * DAY + random.between(16, 35) * 30 * MINUTE;
  const minutesBefore = random.pick([60, 1440, null] as const);
  const when = { day: dayText(at), time: timeText(at), reminderOffsetMin: minutesBefore };
  saveBooking(tx, id, { ...when, label: CLINIC, type: 'follow_up', prepNotes: '' });
  model.visits.push({ id, at, minutesBefore });
};

/** Does things on the phone, tells the model, and has each result judged. */
export class Person {
  private readonly routine: number[];
  private readonly firstDay: Wall;
  private uncheckedFrom: Wall;
  /** A press that the system will hand over again when the app next comes to the front. */
  private echo: [Alarm, 'Taken' | 'Snooze'] | undefined;

  constructor(
    private readonly phone: Phone,
    private readonly model: Model,
    private readonly score: Score,
    private readonly random: Random,
  ) {
    this.routine = newRoutine(random);
    this.firstDay = this.uncheckedFrom = phone.wall;
  }

  async press(alarm: Alarm, button: 'Taken' | 'Snooze') {
    const { phone, model, random } = this;
    const isOnShow = () => phone.system.tray.get(alarm.request.identifier) === alarm;
    if (!isOnShow()) return;
    // A task cut short on Android leaves its notification up, so the button is pressed again.
    if (phone.system.os === 'android' && random.chance(3)) {
      await phone.killDuring(random.between(0, 20), () => phone.press(alarm, button));
    }
    if (isOnShow()) await phone.press(alarm, button);
    // The app may decline to guess which dose was meant, if it says so. The person then opens it.
    const declined = phone.system.delivered.findIndex((each) => kindOf(each) === 'unsaved');
    if (declined >= 0) {
      if (!isAdrift(alarm, phone.zone))
        throw new Violation('an answer lost', alarm.request.identifier);
      await this.useDiary();
      return void phone.system.delivered.splice(declined);
    }
    const minute = minuteOf(alarm);
    if (button === 'Taken' && minute >= midnightOf(phone.wall) - 30 * DAY) {
      for (const dose of model.waitingAt(minute)) dose.answer = { outcome: 'taken', at: phone.at };
      this.uncheckedFrom = Math.min(this.uncheckedFrom, minute);
    }

    if (random.chance(10)) this.echo = [alarm, button];
    await this.putPhoneAway();
  }

  async useDiary(errand?: Errand) {
    const { phone, model, random } = this;
    this.score.interrupt('overtaken');
    if (random.chance(3)) await phone.killDuring(random.between(0, 40), () => phone.unlock());
    let diary = await this.unlock();

    if (errand) {
      await this.run(diary, errand);
      // Killed between the save and its plan, before the person's eyes, and so opened again.
      if (
        random.chance(10) &&
        (await phone.killDuring(random.between(0, 20), () => phone.settle()))
      ) {
        diary = await this.unlock();
      }
      await checkDoses(diary, model, this.firstDay, phone.wall + 30 * DAY, phone.wall);
    }
    await this.answerDoses(diary);
    if (random.chance(50)) {
      await diary.write((tx) => saveCheckIn(tx, { day: tx.now.day, score: 4, note: 'Low mood' }));
      model.checkedIn.add(midnightOf(phone.wall));
    }
    if (this.echo) await phone.system.handOver(...this.echo);
    this.echo = undefined;
    this.score.planNearest60();
    await this.putPhoneAway();
  }

  private async unlock() {
    const { phone, model } = this;
    const diary = await phone.unlock();
    await checkDoses(
      diary,
      model,
      Math.min(this.uncheckedFrom, phone.wall) - DAY,
      phone.wall + DAY,
    );
    this.uncheckedFrom = phone.wall;
    return diary;
  }

  private async run(diary: Diary, errand: Errand) {
    const { model, random, routine, phone } = this;
    try {
      await diary.write((tx) => errand({ tx, model, random, routine, now: phone.wall }));
    } catch (error) {
      // After answers under a clock set far ahead, the app asks for those to be put right first.
      if (!(error instanceof Refusal && error.message.includes('Check the date'))) throw error;
    }
  }

  private async answerDoses(diary: Diary) {
    const { phone, model, random } = this;
    const { wall } = phone;
    const unanswered = (from: Wall, until: Wall) =>
      model.dosesBetween(from, until).filter(({ answer }) => !answer);

    if (random.chance(80)) await this.answer(diary, unanswered(wall - 3 * HOUR, wall + 1));
    if (random.chance(20)) await this.answer(diary, unanswered(midnightOf(wall) - DAY, wall));
    const [next] = unanswered(wall + 1, midnightOf(wall) + DAY);
    if (next && random.chance(15)) await this.answer(diary, unanswered(next.due, next.due + 1));
  }

  private async answer(diary: Diary, doses: Dose[]) {
    if (doses.length === 0) return;
    const { phone, random } = this;
    const outcome = random.chance(90) ? 'taken' : 'skipped';
    const keys = doses.map(({ medication, due }) => ({
      medicationId: medication.id,
      day: dayText(due),
      time: timeText(due),
    }));
    const tap = () => diary.write((tx) => answerDoses(tx, keys, outcome));
    const [answers] = await Promise.all([tap(), random.chance(5) && tap()]);
    if (random.chance(3)) {
      await phone.settle();
      return diary.write((tx) => undoAnswers(tx, answers));
    }
    for (const dose of doses) dose.answer = { outcome, at: phone.at };
  }

  private async putPhoneAway() {
    await this.phone.leave();
    checkPlan(this.model, this.phone);
    this.score.notePlan();
    if (this.random.chance(30)) this.phone.kill();
    if (this.random.chance(10)) this.phone.system.tray.clear();
  }
}
