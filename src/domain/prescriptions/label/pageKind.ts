import { wordSet, wordsOf } from './words';

/** Other pages with weights on them, and the words that give each away. */
const GIVEAWAYS = {
  food: wordSet(`nutrition nutritional nutrient calories kcal kj energy serving servings fat saturates
    saturated protein carbohydrate carbohydrates sugars fibre fiber cholesterol salt`),
  receipt:
    wordSet(`receipt invoice bill subtotal total cash cashier paid payment tendered tax gst vat
    price discount rounding visa thank`),
  laboratory:
    wordSet(`lab labs laboratory specimen reference range result results serum plasma panel
    test haemoglobin hemoglobin creatinine glucose platelets dl mmol ng pg`),
};

const ENOUGH = 3;

export function looksLikeOtherPage(text: string): boolean {
  const words = [...new Set(wordsOf(text))];
  return Object.values(GIVEAWAYS).some(
    (giveaways) => words.filter((word) => giveaways.has(word)).length >= ENOUGH,
  );
}
