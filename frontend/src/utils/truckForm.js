import { amountRule, createParserRule } from './formRules';
import { formatCents } from './money';
import { parseAmount } from './typedValues';

// The ranges are the server's to check; its refusals appear at the same fields.

const parseWholeNumber = (text) => (/^\d{1,6}$/.test(text.trim()) ? Number(text) : null);

/** A Spanish keypad has a decimal comma. */
const parseDecimal = (text) => (/^\d{1,3}([.,]\d{0,2})?$/.test(text.trim()) ? Number(text.replace(',', '.')) : null);

export const TRUCK_RULES = {
  tankGallons: createParserRule(parseWholeNumber, 'gallons_invalid'),
  milesPerGallon: createParserRule(parseDecimal, 'miles_per_gallon_out_of_range'),
  reserveGallons: createParserRule(parseWholeNumber, 'gallons_invalid'),
  otherCostPerMileCents: amountRule,
};

export function formatTruckValues(truck) {
  return {
    tankGallons: String(truck.tankGallons),
    milesPerGallon: String(truck.milesPerGallon),
    reserveGallons: String(truck.reserveGallons),
    otherCostPerMileCents: formatCents(truck.otherCostPerMileCents),
  };
}

export function parseTruckValues(values) {
  return {
    tankGallons: parseWholeNumber(values.tankGallons),
    milesPerGallon: parseDecimal(values.milesPerGallon),
    reserveGallons: parseWholeNumber(values.reserveGallons),
    otherCostPerMileCents: parseAmount(values.otherCostPerMileCents),
  };
}
