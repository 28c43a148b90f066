import { normalizeLoadRef, parseDotNumber, parseMcNumber } from './typedValues';

/** "MC 9041872", else "USDOT 9541872", else null. */
export function formatRegistration({ mcNumber, dotNumber }) {
  if (mcNumber) return `MC ${mcNumber}`;
  return dotNumber ? `USDOT ${dotNumber}` : null;
}

/** Reads search text as the field of a new debtor that it fits. A bare number is an MC number. */
export function parseDebtorSearch(text) {
  const mcNumber = parseMcNumber(text);
  if (mcNumber) return { mcNumber };
  const dotNumber = parseDotNumber(text);
  return dotNumber ? { dotNumber } : { name: text.trim() };
}

/** The search for debtors that the phone holds: part of the name, or a whole number. */
export function matchesDebtor(debtor, text) {
  const matchesNumber = (number, parse) => Boolean(number) && number === parse(text);
  return (
    normalizeLoadRef(debtor.name).includes(normalizeLoadRef(text)) ||
    matchesNumber(debtor.mcNumber, parseMcNumber) ||
    matchesNumber(debtor.dotNumber, parseDotNumber)
  );
}
