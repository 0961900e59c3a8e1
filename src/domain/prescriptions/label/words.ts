import { termsFor } from '../directions/vocabulary';

export const wordSet = (words: string) => new Set(words.split(/\s+/));

export const wordsOf = (text: string) => text.toLowerCase().match(/\p{L}+/gu) ?? [];

/** Forms that are counted out one by one. */
const SOLID_FORMS = wordSet('tab tabs tablet tablets cap caps capsule capsules caplet caplets');

export const FORMS = new Set([
  ...SOLID_FORMS,
  ...wordSet(`syp syr syrup inj injection injectable solution soln sol suspension susp liquid elixir
    concentrate drop drops cream ointment oint gel lotion patch patches inhaler spray powder granules
    sachet sachets lozenge lozenges suppository suppositories vial vials ampoules gum`),
]);

/** They describe the form, and are no part of a name. */
export const QUALIFIERS =
  wordSet(`oral orally po iv im film coated enteric gastro resistant chewable
  dispersible orodispersible disintegrating soluble effervescent sublingual hard soft gelatin sugar
  free inhaled topical transdermal nasal eye usp bp ip cii ciii civ`);

/** They belong to a name but cannot be all of it. */
export const NAME_ENDINGS = wordSet(`xl xr er sr cr mr dr la ir ec odt cd pr hcl hbr hydrochloride
  hydrobromide maleate fumarate succinate tartrate oxalate mesylate besylate citrate carbonate sulfate
  sulphate acetate decanoate phosphate chloride sodium acid extended prolonged modified delayed
  sustained controlled immediate slow release forte plus retard low volume half a d t`);

/** Of those, the ones that can also come first. */
export const NAME_BEGINNINGS = wordSet('sodium half');

/** What a line about something other than a medicine or its directions starts with. */
export const OTHER_FIELDS =
  wordSet(`patient name address phone tel fax date dated dob age sex weight
  height dr doctor prescriber prescribed pharmacy pharmacist qty quantity disp refill refills mfg mfr
  manufacturer manufactured distributed ndc lot batch exp expiry expires discard store keep warning
  warnings caution signature signed started filled open opening`);

/** What follows one of these headings is no longer about the medicine above it. */
export const CLOSING_HEADINGS = wordSet(`advice advise follow review diagnosis investigations
  complaints allergies allergy allergic diet exercise next`);

/** A line with one of these names a business or a person. */
export const TRADE_WORDS = wordSet(`pharmacy pharma pharmaceutical pharmaceuticals chemist clinic
  hospital surgery centre center health healthcare labs laboratories ltd limited inc llc plc street
  road avenue store mbbs md`);

/** With no list of drugs, a name is known by being none of the words that surround one. */
const ORDINARY = wordSet(`i he she it we you they his her him its my our your their this that these
  those who which what when while if but so as than from about after before during until since over
  under up down off out is are was were been being has have had do does did will would should can could
  may must no yes any all both some other another more less same new old also still just currently
  current previously previous recently prior again approximately including include includes included
  namely such like start started starting begin began begun restart restarted resume resumed continue
  continues continued continuing stop stopped discontinue discontinued hold held add added change
  changed switch switched given gave got took tried try uses used using receive received receives
  receiving prescribe prescribed recommend recommended ordered placed remains raised lowered
  medication medications medicine medicines meds med drug drugs product item items rx strength
  directions instructions frequency duration status active completed details list plan treatment
  therapy home discharge admission generic brand equivalent eq equiv contains contain containing
  content contents composition ingredient ingredients net wt size pack bottle box amount
  water food meal juice milk fluids full pain anxiety sleep depression mood insomnia nausea fever
  cough usual adult adults child children high extra additional next last level levels result
  results serum blood urine fat protein cholesterol carbohydrate carbohydrates sugars fibre fiber salt
  energy calories drinks coffee fluid restriction creatinine note notes please sample label`);

export function isNameWord(word: string): boolean {
  const tables = [ORDINARY, FORMS, QUALIFIERS, NAME_ENDINGS, OTHER_FIELDS, CLOSING_HEADINGS];
  return !termsFor([word]) && !TRADE_WORDS.has(word) && !tables.some((table) => table.has(word));
}

export const mentionsAny = (text: string, words: Set<string>) =>
  wordsOf(text).some((word) => words.has(word));

export const startsWithAny = (text: string, words: Set<string>) =>
  words.has(/\p{L}+/u.exec(text)?.[0].toLowerCase() ?? '');
