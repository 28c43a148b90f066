import { useTranslation } from 'react-i18next';

import { KeyValueTable } from '../../../components/ui';
import { calculateUnitemizedCents, formatGallons } from '../../../utils/fuelCards';
import { formatCents, formatMills } from '../../../utils/money';

/** A pump prints gallons to the thousandth. */
const GALLON_DECIMAL_COUNT = 3;

function buildLineRows({ product, milligallons, cardPriceMills, postedPriceMills, amountCents }, t) {
  const gallons = formatGallons(milligallons, GALLON_DECIMAL_COUNT);
  const name = t(`fuelCard.product.${product}`);
  const hasDiscount = postedPriceMills !== null && postedPriceMills !== cardPriceMills;

  return [
    { label: milligallons ? t('fuelCard.detail.line', { name, gallons }) : name, value: formatCents(amountCents) },
    hasDiscount && {
      label: t('fuelCard.detail.postedPrice'),
      value: formatMills(postedPriceMills),
      valueColor: 'textSecondary',
    },
    cardPriceMills !== null && {
      label: t('fuelCard.detail.cardPrice'),
      value: formatMills(cardPriceMills),
      valueColor: 'textSecondary',
    },
  ]
    .filter(Boolean)
    .map((row, index, rows) => ({ ...row, dividerAfter: index === rows.length - 1 }));
}

/** What was bought, at which prices, and what the card saved. */
export function TransactionLines({ transaction }) {
  const { t } = useTranslation();
  const { lines, savingsCents } = transaction;
  if (lines.length === 0) return null;

  const unitemizedCents = calculateUnitemizedCents(transaction);
  return (
    <KeyValueTable
      rows={[
        ...lines.flatMap((line) => buildLineRows(line, t)),
        unitemizedCents !== 0 && { label: t('fuelCard.detail.fees'), value: formatCents(unitemizedCents) },
      ]}
      total={
        savingsCents > 0 && { label: t('fuelCard.detail.saved'), value: formatCents(savingsCents), tone: 'success' }
      }
    />
  );
}
