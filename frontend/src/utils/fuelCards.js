import { DAILY_LIMIT_RANGE_CENTS } from '../constants/fuelCards';
import { createParserRule } from './formRules';
import { divideRoundingHalfUp, formatInteger } from './money';
import { joinParts } from './text';
import { parseAmount } from './typedValues';

const MILLIGALLONS_PER_GALLON = 1000;
const QUARTERS_PER_YEAR = 4;

/** 2080450 gives "2,080.5", or "2,080" with a `decimalCount` of 0. Trailing zeros and the sign are left out. */
export function formatGallons(milligallons, decimalCount = 1) {
  const scale = 10 ** decimalCount;
  const units = divideRoundingHalfUp(Math.abs(milligallons) * scale, MILLIGALLONS_PER_GALLON);
  const fraction = String(units % scale)
    .padStart(decimalCount, '0')
    .replace(/0+$/, '');
  return `${formatInteger(Math.floor(units / scale))}${fraction && `.${fraction}`}`;
}

/** Cents a gallon, rounded; null unless both are positive. */
function calculateCentsPerGallon(cents, milligallons) {
  return cents > 0 && milligallons > 0 ? divideRoundingHalfUp(cents * MILLIGALLONS_PER_GALLON, milligallons) : null;
}

/** Mills a gallon, rounded; null unless both are positive. */
export function calculateMillsPerGallon(cents, milligallons) {
  return calculateCentsPerGallon(cents * 10, milligallons);
}

/** "32¢ a gal on 2,080 gal". */
export function describeSavingsRate(savingsCents, milligallons, t) {
  if (milligallons <= 0) return t('fuelCard.savings.noGallons');
  const cents = calculateCentsPerGallon(savingsCents, milligallons) ?? 0;
  return t('fuelCard.savings.rate', { cents, gallons: formatGallons(milligallons, 0) });
}

/** "Marcus Teel · Truck 102". */
export function describeHolder({ assignedUserName, truckUnit }, t) {
  return joinParts(assignedUserName, truckUnit && t('fuelCard.truck', { unit: truckUnit })) || t('fuelCard.unassigned');
}

/** The shortest name that tells a card from the carrier's others: "Marcus · 5518". */
export function describeCardBriefly(card, t) {
  const holder = card.assignedUserName?.split(/[ @]/)[0] ?? describeHolder(card, t);
  return joinParts(holder, card.last4, card.status !== 'active' && t(`fuelCard.status.${card.status}`));
}

export function isIssuedAndOpen({ status }) {
  return status === 'active' || status === 'locked';
}

/** True when the credit line, not the daily limit, is what stops an active card. */
export function isLimitedByCredit(card) {
  return card.status === 'active' && card.availableCents < card.dailyRemainingCents;
}

export function calculateDailyUsage({ spentTodayCents, dailyLimitCents }) {
  return spentTodayCents / dailyLimitCents;
}

export function calculateCreditUsage({ availableCents, creditLimitCents }) {
  return creditLimitCents > 0 ? 1 - availableCents / creditLimitCents : 0;
}

export function isPosted({ status }) {
  return status === 'settled' || status === 'refund';
}

/** The posted total, or else the amount held or declined, which is null for a declined open amount. */
export function getShownCents(transaction) {
  return isPosted(transaction) ? transaction.totalCents : transaction.authorizedCents;
}

/** The fuel line with the largest amount, by which a list describes the transaction. */
export function findMainFuelLine({ lines }) {
  const fuelLines = lines.filter((line) => line.milligallons !== 0);
  return fuelLines.sort((left, right) => Math.abs(right.amountCents) - Math.abs(left.amountCents))[0];
}

/** The part of the total that no product line explains: the vendor's fees and rounding. */
export function calculateUnitemizedCents({ lines, totalCents }) {
  return lines.length > 0 ? lines.reduce((rest, line) => rest - line.amountCents, totalCents) : 0;
}

export function toggleProduct(products, product, isAllowed) {
  const others = products.filter((other) => other !== product);
  return isAllowed ? [...others, product] : others;
}

/** The assignees who have no open card other than `card`. */
export function listAvailableAssignees({ assignees, cards }, card) {
  const hasOtherCard = ({ id }) =>
    cards.some((other) => other.assignedUserId === id && other.status !== 'closed' && other.id !== card?.id);
  return assignees.filter((assignee) => !hasOtherCard(assignee));
}

function parseDailyLimit(text) {
  const cents = parseAmount(text);
  return cents !== null && cents >= DAILY_LIMIT_RANGE_CENTS.min && cents <= DAILY_LIMIT_RANGE_CENTS.max ? cents : null;
}

export const dailyLimitRule = createParserRule(parseDailyLimit, 'daily_limit_out_of_range');

/** The quarter that is `offset` quarters from the one of the calendar date `date`. */
export function getQuarter(date, offset) {
  const [year, month] = date.split('-').map(Number);
  const index = year * QUARTERS_PER_YEAR + Math.floor((month - 1) / 3) + offset;
  return { year: Math.floor(index / QUARTERS_PER_YEAR), quarter: (index % QUARTERS_PER_YEAR) + 1 };
}

/** An IFTA return is due in the month after its quarter, so that month opens on the quarter before. */
export function getFilingQuarterOffset(date) {
  return Number(date.slice(5, 7)) % 3 === 1 ? -1 : 0;
}
