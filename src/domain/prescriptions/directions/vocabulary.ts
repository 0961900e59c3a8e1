/** Each row is a term of the grammar, then the ways it is written. `_` joins the words of a phrase. */
const SPELLINGS: Record<string, string> = {
  '1': 'one 0ne onr oen',
  '2': 'two tw0 tow twp ii',
  '3': 'three thre thee iii',
  '4': 'four',
  '5': 'five',
  '6': 'six',
  '7': 'seven',
  '8': 'eight',
  '9': 'nine',
  '10': 'ten',
  '11': 'eleven',
  '12': 'twelve',
  '13': 'thirteen',
  '14': 'fourteen',
  '15': 'fifteen',
  '16': 'sixteen',
  '17': 'seventeen',
  '18': 'eighteen',
  '19': 'nineteen',
  '20': 'twenty',
  '24': 'twenty_four twenty_-_four',
  '28': 'twenty_eight twenty_-_eight',
  '30': 'thirty',
  '40': 'forty',
  '50': 'fifty',
  '60': 'sixty',
  '90': 'ninety',
  // These change the number before them, in ways too rare to be worth reading.
  numeral: 'hundred thousand third thirds point',
  i: 'i',
  half: 'half a_half hlf',
  quarter: 'quarter a_quarter quarters',

  tablet: 'tablet tablets tab tabs tb tbs tbl t pill pills caplet caplets lozenge lozenges',
  capsule: 'capsule capsules cap caps',
  patch: 'patch patches',
  injection: 'injection injections',
  mg: 'mg mgs milligram milligrams',
  ml: 'ml mls cc millilitre millilitres milliliter milliliters',
  drop: 'drop drops gtt gtts',
  spoon: `spoon spoons spoonful spoonfuls spoonsful spoonfull spoonfulls spoonsfull teaspoon
    teaspoons teaspoonful teaspoonfuls teaspoonsful tsp tablespoon tablespoons tbsp`,
  item: `puff puffs spray sprays sachet sachets packet packets inhalation inhalations
    suppository suppositories supp pessary pessaries ampoule ampoules vial vials
    nebule nebules application applications applicatorful film films strip strips scoop scoops
    blister blisters pump pumps piece pieces`,
  measure: 'mcg microgram micrograms ug µg μg g gm gram grams unit units iu meq',
  dose: 'dose doses dosage',

  take: `take takes taking tk give use apply inhale inject insert instil instill place put chew
    dissolve swallow suck drink mix administer sig`,
  times: 'times time tims',
  x: 'x × *',
  '1 times': 'once onec',
  '2 times': 'twice twise twic twce',
  '3 times': 'thrice',
  '1 times daily': 'od o_d',
  '2 times daily': 'bd bid bds b_d b_i_d',
  '3 times daily': 'tds tid t_d_s t_i_d',
  '4 times daily': 'qds qid q_d_s q_i_d',
  every: 'every each per q q_. evry ever ev',
  a: 'a an',
  daily: 'daily everyday qd qday qdaily dly daly dialy daliy dail dailly dayly',
  weekly: 'weekly wkly qw qwk qweek qweekly',
  // Neither a month nor "biweekly" is one fixed number of days.
  monthly: 'monthly qmonth biweekly bi_weekly bi_-_weekly',
  hourly: 'hourly hrly hly',
  'every 2': `every_other every_second every_2_nd alternate alternating alt alternative every_alternate
    q_other each_alternate`,
  'every 3': 'every_third every_3_rd',
  'every 4': 'every_fourth every_4_th',
  'every 4 hour': 'qqh',
  'every 2 day': 'qod eod qad',
  'every 2 week': 'fortnightly every_fortnight a_fortnight per_fortnight each_fortnight',
  minute: 'minute minutes min mins',
  hour: 'hour hours hr hrs h hours_apart hrs_apart',
  day: 'day days d dy die',
  week: 'week weeks wk wks',
  month: 'month months mth mths year years',
  nights: 'nights',

  morning: 'morning mornings morn mane om qam breakfast waking awakening bbf abf',
  noon: 'noon midday mid_day mid_-_day lunch lunchtime lunch_time',
  afternoon: 'afternoon afternoons',
  teatime: 'teatime tea_time at_tea and_tea',
  tea: 'tea',
  evening: `evening evenings eve qpm dinner dinnertime dinner_time supper
    suppertime evening_meal`,
  night: `night nightly nite nigth nght nigt nigh ngiht nocte noct noc nighttime night_time bedtime bed_time bed hs qhs qn
    retiring before_sleep before_sleeping`,
  am: 'am',
  pm: 'pm',
  'at 12 pm': '12_noon 12_midday twelve_noon',
  'at 12 am': 'midnight 12_midnight',
  meals: 'meals each_meal every_meal mealtimes qac',
  'meals and': 'ac_and ac_& ac_+ ac_/ pc_and pc_& pc_+ pc_/',
  'meals and night': 'achs qachs ac_hs pc_hs',
  sunday: 'sunday sundays',
  monday: 'monday mondays mon',
  tuesday: 'tuesday tuesdays tue tues',
  wednesday: 'wednesday wednesdays wed weds',
  thursday: 'thursday thursdays thu thur thurs',
  friday: 'friday fridays fri',
  saturday: 'saturday saturdays sat',
  'and sunday': 'and_sun ,_sun /_sun &_sun on_sun sun_,',
  'saturday sunday': 'sat_sun weekends',
  'monday wednesday friday': 'mwf',
  'monday to friday': 'weekdays',

  needed: `prn sos p_r_n occasionally if_unable when_unable if_anxious when_anxious if_agitated
    when_agitated if_in_pain when_in_pain if_you_cannot if_you_can_'_t`,
  if: 'if as when whenever where unless',
  need: 'needed need needs required require reqd req necessary nec',
  errand: `appointment appt visit review labs test tests bloods monitoring authorization refill
    refills`,
  extra: 'extra another additional repeat repeated',
  directed: 'directed mdu asd ud advised instructed',
  then: 'then thereafter followed_by alternating_with week_2_: day_2_: afterwards after_that',
  taper:
    'taper tapering tapered titrate titrating titration wean weaning gradually loading build_up',
  adjust: 'increase increasing reduce reducing decrease decreasing',
  adjusted: 'increased reduced decreased',
  first: `stat now immediately today tonight initially first_day 1_st_day first_dose on_day to_start start_with
    at_once straight_away`,
  since: 'start starting begin beginning from until till next',
  divided: 'divided split',
  except: 'cycle except omit excluding apart_from days_off day_off day_break days_break week_off',
  upto: 'upto up_to',
  limit: `max maximum mdd exceed more_than limit total up_to_max up_to_a_max up_to_maximum
    up_to_a_maximum to_make making while_awake`,
  not: `not don_'_t dont never avoid instead_of rather_than changed_from previously no_later
    stop_taking discontinue`,
  dispense: `dispense dispensed disp issue issued collect collected supply supplied supervised mitte
    qty quantity pick_up`,
  dispensing: `dispensing script scripts prescription prescriptions collection pickup dosette dossette
    nomad tray mds box pack blister_pack instalments installments value values intake`,
  word: `reduced_dose increased_dose dose_increase dose_decrease an_increase a_decrease
    or_split repeat_prescription type_1 type_2`,
  stop: '. ; ! instr',
  and: 'and & plus also',
  or: 'or',
  to: 'to through',
  '-': '- – — −',
  '/': '/ ⁄',
  '+': '+',
  ',': ',',
  ':': ':',
  at: 'at @ around',
  on: 'on',
  for: 'for',
  with: 'with alongside in_addition_to glass',
  in: 'in into',
  // Words that carry nothing, so that their neighbours meet.
  '': `the of by mouth po oral orally route im sc sq sl sublingual sublingually to_be_taken to_be_given
    to_be_used be taken ( ) [ ] (_s_) # = only before after about again wm wf ac pc early late o_'_clock oclock`,
};

const PHRASES = new Map(
  Object.entries(SPELLINGS).flatMap(([terms, spellings]) =>
    spellings.split(/\s+/).map((spelling) => [spelling, terms.split(' ').filter(Boolean)] as const),
  ),
);

export const LONGEST_PHRASE = 4;

export const termsFor = (words: readonly string[]) => PHRASES.get(words.join('_'));

/** Only long words are forgiven a slip: "might", "sight" and "eight" are all one away from "night". */
const FORGIVEN =
  `morning evening bedtime lunchtime afternoon breakfast tablet tablets capsule capsules
  required needed necessary alternate spoonful spoonsful directed maximum`.split(/\s+/);

function isOneSlipFrom(word: string, target: string): boolean {
  let same = 0;
  while (same < word.length && word[same] === target[same]) same++;
  const [typed, meant] = [word.slice(same), target.slice(same)];
  const swapped = `${typed[1]}${typed[0]}${typed.slice(2)}`;
  return (
    same > 0 &&
    ([typed.slice(1), swapped].includes(meant) || [typed, typed.slice(1)].includes(meant.slice(1)))
  );
}

/** Pharmacy systems run their fields together at these: "bidprnanxiety", "dailyinstrwith". */
const FIELD_START = /(prn|instr(?!uct))/;
/** People drop the space after the first of these, or before the second: "tidwm", "dailyx5". */
const JOINTS = [
  /^(bid|tid|qid|daily|po|take|at|every|once|twice)/,
  /(x|daily|days?|night|times|tabs?|tablets?)$/,
];

/** The known word or words that an unknown one stands for, or else the word itself. */
export function respell(word: string): string[] {
  if (PHRASES.has(word)) return [word];
  const split = (at: RegExp) => word.split(at).filter(Boolean);
  if (FIELD_START.test(word)) return split(FIELD_START).flatMap(respell);
  const pair = JOINTS.map(split).find((parts) => parts.every((part) => PHRASES.has(part)));
  return pair ?? [FORGIVEN.find((target) => isOneSlipFrom(word, target)) ?? word];
}
