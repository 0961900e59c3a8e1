import type { SafetyPlan } from './schema';

export const SAFETY_PLAN_LIMITS = { part: 1000, name: 80, phone: 40, contacts: 20 };

/** In the order in which a person would turn to them. */
export const PLAN_PARTS = [
  {
    key: 'signs',
    title: 'How I can tell that a hard time is starting',
    hint: 'Thoughts, feelings or habits that tend to come first.',
  },
  {
    key: 'alone',
    title: 'What helps when I am on my own',
    hint: 'Small things that have got you through an hour before.',
  },
  {
    key: 'company',
    title: 'Company and places that take my mind off it',
    hint: 'You would not have to talk about how you feel.',
  },
  {
    key: 'helpers',
    title: 'Who I can tell',
    hint: 'Who you would ask for help, and what you might say.',
  },
  {
    key: 'professionals',
    title: 'My care team and where to go',
    hint: 'Who to reach by day, and where to turn at night.',
  },
  {
    key: 'surroundings',
    title: 'Keeping harm out of reach',
    hint: 'What you would put away or hand to someone for a while.',
  },
  {
    key: 'reasons',
    title: 'What I want to stay for',
    hint: 'People, animals, plans or anything else that matters to you.',
  },
] as const;

export const EMPTY_PLAN: SafetyPlan = { contacts: [] };

export const writtenParts = (plan: SafetyPlan) =>
  PLAN_PARTS.map(({ key, title }) => ({ title, text: plan[key]?.trim() ?? '' })).filter(
    ({ text }) => text !== '',
  );
