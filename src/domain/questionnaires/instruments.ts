import type { Questionnaire } from './schema';

// The questions and answers are published instruments. Change no word, American spelling included.

export type QuestionnaireKind = Questionnaire['kind'];

interface Instrument {
  name: string;
  topic: string;
  prompt: string;
  items: readonly string[];
  /** Lowest first. Each runs from its total up to the next band's. */
  bands: readonly [Band, ...Band[]];
  /** The index of the item on thoughts of death or self-harm. */
  selfHarmItem?: number;
  asksDifficulty: boolean;
}

interface Band {
  from: number;
  name: string;
}

export const QUESTIONNAIRE_KINDS: readonly QuestionnaireKind[] = ['phq9', 'gad7'];

export const INSTRUMENTS: Record<QuestionnaireKind, Instrument> = {
  phq9: {
    name: 'PHQ-9',
    topic: 'Low mood',
    prompt:
      'Over the last 2 weeks, how often have you been bothered by any of the following problems?',
    items: [
      'Little interest or pleasure in doing things',
      'Feeling down, depressed, or hopeless',
      'Trouble falling or staying asleep, or sleeping too much',
      'Feeling tired or having little energy',
      'Poor appetite or overeating',
      'Feeling bad about yourself — or that you are a failure or have let yourself or your family down',
      'Trouble concentrating on things, such as reading the newspaper or watching television',
      'Moving or speaking so slowly that other people could have noticed? Or the opposite — being so fidgety or restless that you have been moving around a lot more than usual',
      'Thoughts that you would be better off dead or of hurting yourself in some way',
    ],
    bands: [
      { from: 0, name: 'None or minimal' },
      { from: 5, name: 'Mild' },
      { from: 10, name: 'Moderate' },
      { from: 15, name: 'Moderately severe' },
      { from: 20, name: 'Severe' },
    ],
    selfHarmItem: 8,
    asksDifficulty: true,
  },
  gad7: {
    name: 'GAD-7',
    topic: 'Anxiety',
    prompt: 'Over the last 2 weeks, how often have you been bothered by the following problems?',
    items: [
      'Feeling nervous, anxious, or on edge',
      'Not being able to stop or control worrying',
      'Worrying too much about different things',
      'Trouble relaxing',
      'Being so restless that it is hard to sit still',
      'Becoming easily annoyed or irritable',
      'Feeling afraid as if something awful might happen',
    ],
    bands: [
      { from: 0, name: 'Minimal' },
      { from: 5, name: 'Mild' },
      { from: 10, name: 'Moderate' },
      { from: 15, name: 'Severe' },
    ],
    asksDifficulty: false,
  },
};

/** An answer is an index into this list, and counts that much. */
export const ANSWER_NAMES = [
  'Not at all',
  'Several days',
  'More than half the days',
  'Nearly every day',
] as const;

export const DIFFICULTY_QUESTION =
  'If you checked off any problems, how difficult have these problems made it for you to do your work, take care of things at home, or get along with other people?';

export const DIFFICULTY_NAMES = [
  'Not difficult at all',
  'Somewhat difficult',
  'Very difficult',
  'Extremely difficult',
] as const;

export const CREDIT =
  'Developed by Drs. Robert L. Spitzer, Janet B.W. Williams, Kurt Kroenke and colleagues, with an educational grant from Pfizer Inc. No permission required to reproduce, translate, display or distribute.';
