import { interpret } from '@/domain/imports/interpret';
import { openFile } from '@/domain/imports/openFile';
import { unpaced } from '@/domain/imports/pace';
import { describeUnusable, type Replies } from '@/domain/imports/reading';

type Content = string | Uint8Array;

export async function outcomeOf(file: Content, replies: Replies = {}, zone = 'Europe/London') {
  const bytes = typeof file === 'string' ? Buffer.from(file) : file;
  return interpret(await openFile(bytes, zone, unpaced), replies, zone, unpaced);
}

export async function readingOf(...input: Parameters<typeof outcomeOf>) {
  const outcome = await outcomeOf(...input);
  if ('about' in outcome) throw new Error(`It asks about ${outcome.about}`);
  return outcome;
}

export const checkInsIn = async (...input: Parameters<typeof outcomeOf>) =>
  (await readingOf(...input)).checkIns.map(({ day, score, note }) => [day, score, note]);

export const scoresIn = async (...input: Parameters<typeof outcomeOf>) =>
  (await readingOf(...input)).checkIns.map(({ score }) => score);

export const dosesOf = async (...input: Parameters<typeof outcomeOf>) =>
  (await readingOf(...input)).doses.map(
    (dose) => `${dose.day} ${dose.time} ${dose.medication} ${dose.outcome}`,
  );

export const unusableIn = async (...input: Parameters<typeof outcomeOf>) =>
  (await readingOf(...input)).unusable.map(describeUnusable);
