import { parseAmount, parseDotNumber, parseEin, parseEmail, parseMcNumber } from './typedValues';

// react-hook-form rules. Each message is an error code, translated through `errors.<code>`.

const isBlank = (text) => !text?.trim();

export const requiredRule = { validate: (text) => !isBlank(text) || 'required' };

/** Accepts the text for which `parse` does not return null, and blank text if `optional` is set. */
export function createParserRule(parse, errorCode, { optional = false } = {}) {
  return {
    validate(text) {
      if (isBlank(text)) return optional || 'required';
      return parse(text) !== null || errorCode;
    },
  };
}

export const amountRule = createParserRule(parseAmount, 'amount_invalid');
export const emailRule = createParserRule(parseEmail, 'email_invalid');
export const mcNumberRule = createParserRule(parseMcNumber, 'mc_number_invalid');
export const dotNumberRule = createParserRule(parseDotNumber, 'dot_number_invalid');
export const einRule = createParserRule(parseEin, 'ein_invalid');
