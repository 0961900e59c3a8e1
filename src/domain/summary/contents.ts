/** What a person can put into a PDF or leave out. */
export interface Contents {
  toRaise: boolean;
  visits: boolean;
  feelingNotes: boolean;
  /** Visits with another label than the one that the summary is for. */
  otherVisits: boolean;
  medications: boolean;
  mood: boolean;
  /** Sleep, the three ratings and side effects. */
  ratings: boolean;
  /** The notes of check-ins that are not marked to raise. */
  notes: boolean;
  questionnaires: boolean;
  questionnaireAnswers: boolean;
  tried: boolean;
  photos: boolean;
}

export const EXPORT_CONTENTS: Contents = {
  toRaise: true,
  visits: true,
  feelingNotes: true,
  otherVisits: true,
  medications: true,
  mood: true,
  ratings: true,
  notes: true,
  questionnaires: true,
  questionnaireAnswers: true,
  tried: false,
  photos: false,
};

/** A summary is shared in two taps, so the most private words stay out until they are ticked. */
export const SUMMARY_CONTENTS: Contents = {
  ...EXPORT_CONTENTS,
  feelingNotes: false,
  otherVisits: false,
  notes: false,
};
