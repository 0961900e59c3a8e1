import { useState } from 'react';
import { applyImport, previewImport } from '@/diary/imports';
import { interpret } from '@/domain/imports/interpret';
import { type Pace, stage } from '@/domain/imports/pace';
import type { ImportPlan } from '@/domain/imports/plan';
import type { Question, Reading, Replies } from '@/domain/imports/reading';
import { checkSize } from '@/domain/imports/refusals';
import type { ImportRecord } from '@/domain/imports/schema';
import type { Source } from '@/domain/imports/source';
import { Refusal } from '@/domain/refusal';
import type { Files } from '@/ports/files';
import { useLongJob } from '../common/useLongJob';
import { usePorts } from '../common/device';
import { useDiary } from '../common/diary';

type Step =
  | { is: 'choosing'; imported?: ImportRecord }
  | { is: 'asking'; source: Source; replies: Replies; question: Question }
  | { is: 'previewing'; reading: Reading; plan: ImportPlan };

/** Null when the person backed out. The picker's copy is gone by the time it settles. */
async function pickBytes(files: Promise<Files>): Promise<Uint8Array | null> {
  let file;
  try {
    file = await (await files).pick();
    if (!file) return null;
    checkSize(file.size);
    return await file.read(0, file.size);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal('This file could not be opened. Save a copy on this device and try again.');
  } finally {
    await file?.release();
  }
}

/** From picking a file, through its questions and preview, to the one write. */
export function useImportFlow() {
  const ports = usePorts();
  const diary = useDiary();
  const job = useLongJob();
  /** The steps taken, so that Back returns to the last question. */
  const [steps, setSteps] = useState<Step[]>([]);
  const [lastReplies, setLastReplies] = useState<Replies>({});
  const step = steps.at(-1) ?? { is: 'choosing' };

  async function stepFor(source: Source, replies: Replies, pace: Pace): Promise<Step> {
    const result = await interpret(source, replies, diary.now().zone, stage(pace, 0, 0.7));
    if ('about' in result) return { is: 'asking', source, replies, question: result };
    const plan = await diary.write((tx) => previewImport(tx, result, stage(pace, 0.7, 1)));
    return { is: 'previewing', reading: result, plan };
  }

  return {
    step,
    job,
    lastReplies,

    back() {
      job.cancel();
      setSteps(steps.slice(0, -1));
    },

    async pick() {
      // The readers and their code pages load while the person looks for the file.
      const picked = Promise.all([pickBytes(ports.files()), import('@/domain/imports/openFile')]);
      await picked.catch(() => undefined);
      await job.run(async (pace) => {
        const [bytes, { openFile }] = await picked;
        if (!bytes) return;
        const source = await openFile(bytes, diary.now().zone, stage(pace, 0, 0.6));
        setLastReplies({});
        setSteps([await stepFor(source, {}, stage(pace, 0.6, 1))]);
      });
    },

    reply: (reply: Replies) =>
      job.run(async (pace) => {
        if (step.is !== 'asking') return;
        setLastReplies({ ...lastReplies, ...reply });
        setSteps([...steps, await stepFor(step.source, { ...step.replies, ...reply }, pace)]);
      }),

    confirm: (replace: boolean) =>
      job.run(async (pace) => {
        if (step.is !== 'previewing') return;
        const imported = await diary.write((tx) =>
          applyImport(tx, step.reading, { replace }, pace),
        );
        setSteps([{ is: 'choosing', imported }]);
      }),
  };
}

export type ImportFlow = ReturnType<typeof useImportFlow>;
