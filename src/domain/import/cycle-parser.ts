import {
  createCustomCycle,
  getCustomCount,
  getMonthCount,
  isSameCycle,
  MONTH_COUNTS,
  type BillingCycle,
  type CycleInterval,
  type CycleUnit,
} from '@/domain/billing-cycle';
import { priceTermsShape } from '@/domain/subscription-schema';

import { createPhraseMap, listPhraseKeys, splitRemark, splitWords } from './vocabulary';

const UNITS_BY_WORD = createPhraseMap<CycleUnit>([
  [
    'days',
    `d, day, days, daily, tag, tage, täglich, día, días, diario, jour, jours, quotidien, день, дня,
    дней, ежедневно`,
  ],
  [
    'weeks',
    `w, wk, wks, pw, week, weeks, weekly, woche, wochen, wöchentlich, semana, semanas, semanal,
    semanalmente, semaine, semaines, hebdomadaire, hebdo, неделя, неделю, недели, недель, нед,
    еженедельно`,
  ],
  [
    'months',
    `m, mo, mos, mon, mth, mths, pm, pcm, month, months, monthly, monat, monate, monats, monatlich,
    monatliche, monatlicher, mtl, mes, meses, mensual, mensualmente, mois, mensuel, mensuelle,
    месяц, месяца, месяцев, мес, ежемесячно, ежемесячная, ежемесячный`,
  ],
  [
    'years',
    `y, yr, yrs, pa, year, years, yearly, annual, annually, annum, jahr, jahre, jahres, jährlich,
    jährliche, jährlicher, año, años, anual, anualmente, an, ans, année, annuel, annuelle, год, года,
    лет, ежегодно, ежегодная, годовая`,
  ],
]);

const CYCLES_BY_PHRASE = createPhraseMap<BillingCycle>([
  [
    { kind: 'quarterly' },
    `q, qtr, quarter, quarterly, quartal, quartalsweise, vierteljährlich, trimestre, trimestral,
    trimestriel, trimestrielle, квартал, ежеквартально`,
  ],
  [
    { kind: 'semiannual' },
    `semiannual, semiannually, biannual, biannually, half year, half yearly, twice year,
    twice yearly, halbjahr, halbjährlich, semestre, semestral, semestriel, semestrielle, полгода,
    полугодие`,
  ],
  [
    { kind: 'oneTime' },
    `one time, one off, once, lifetime, single, einmalig, einmal, único, única, una vez, unique,
    une fois, ponctuel, разово, разовый, единоразово, однократно`,
  ],
  [{ kind: 'customDays', dayCount: 14 }, 'biweekly, fortnight, fortnightly, zweiwöchentlich'],
  [{ kind: 'customMonths', monthCount: 2 }, 'bimonthly, zweimonatlich, bimestral, bimestriel'],
  [{ kind: 'customMonths', monthCount: 24 }, 'biennial, biennially, zweijährlich, bienal'],
]);

const COUNTS_BY_WORD = createPhraseMap<number>([
  [1, 'one, once, einmal'],
  [2, 'two, other, second, zwei, dos, deux, два, две'],
  [3, 'three, drei, tres, trois, три'],
  [4, 'four, vier, cuatro, quatre, четыре'],
  [6, 'six, sechs, seis, шесть'],
  [12, 'twelve, zwölf, doce, douze'],
]);

/** An export marks a custom cycle, so that "every 3 months" does not come back as quarterly. */
const CUSTOM_MARKER = 'custom';
const FILLER_WORDS = new Set(
  listPhraseKeys(`${CUSTOM_MARKER}, every, each, per, p, a, billed, paid, payment, plan, purchase,
    subscription, alle, jede, jeden, jedes, pro, im, cada, al, por, pago, tous, toutes, les, chaque,
    par, paiement, каждый, каждые, каждую, раз, в, за, платёж`),
);

/** "2 per month" is a rate, not an interval. */
const RATE_PATTERN = /\d\s*(?:\/|(?:per|a|pro|im|al|par|в)\s)/i;

function listContentWords(text: string): string[] {
  const words = splitWords(text);
  return words.join(' ') === 'p a' ? ['annum'] : words.filter((word) => !FILLER_WORDS.has(word));
}

/** Reads "3 months", "every other week" or "yearly". */
export function parseInterval(text: string): CycleInterval | null {
  const words = listContentWords(text);
  const unit = UNITS_BY_WORD.get(words.pop() ?? '');
  if (!unit || words.length > 1) return null;
  const [countWord = '1'] = words;
  const count = COUNTS_BY_WORD.get(countWord) ?? Number(countWord);
  return Number.isInteger(count) ? { count, unit } : null;
}

/** Prefers a named cycle. Seven days stay custom, as their monthly cost differs from a week's. */
function createCycle(interval: CycleInterval): BillingCycle {
  if (interval.unit === 'weeks' && interval.count === 1) return { kind: 'weekly' };
  const cycle = createCustomCycle(interval);
  const kind = (Object.keys(MONTH_COUNTS) as (keyof typeof MONTH_COUNTS)[]).find(
    (name) => MONTH_COUNTS[name] === getMonthCount(cycle),
  );
  return kind ? { kind } : cycle;
}

/** Returns null unless the whole of `text` names a cycle. The count is not checked for range. */
export function parseCycle(text: string): BillingCycle | null {
  const namedCycle = CYCLES_BY_PHRASE.get(listContentWords(text).join(''));
  if (namedCycle) return namedCycle;
  const interval = RATE_PATTERN.test(text) ? null : parseInterval(text);
  if (!interval) return null;
  const isCustom = text.toLowerCase().startsWith(CUSTOM_MARKER);
  return isCustom ? createCustomCycle(interval) : createCycle(interval);
}

function isIntervalWord(word: string): boolean {
  return UNITS_BY_WORD.has(word) || CYCLES_BY_PHRASE.has(word) || COUNTS_BY_WORD.has(word);
}

/**
 * Like `parseCycle`, but accepts a remark after the cycle. A remark that mentions another interval,
 * as in "Monthly (billed annually)", makes `text` ambiguous.
 */
export function parseCycleCell(text: string): BillingCycle | null {
  const { value, remark } = splitRemark(text);
  const cycle = parseCycle(value);
  if (!cycle) return parseCycle(text);

  const remarkCycle = parseCycle(remark);
  const isConsistent = remarkCycle
    ? isSameCycle(remarkCycle, cycle)
    : !splitWords(remark).some(isIntervalWord);
  return isConsistent ? cycle : null;
}

export function isCycleInRange(cycle: BillingCycle): boolean {
  return getCustomCount(cycle) === null || priceTermsShape.cycle.safeParse(cycle).success;
}

export function isCycleWord(word: string): boolean {
  return FILLER_WORDS.has(word) || UNITS_BY_WORD.has(word) || CYCLES_BY_PHRASE.has(word);
}
