import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, OptionSheet } from '../../../components/ui';
import { EQUIPMENT_TYPES, MIN_RATE_PER_MILE_CHOICES_CENTS, RADIUS_CHOICES_MILES } from '../../../constants/loads';
import { setLoadFilter, useLoadSearchStore } from '../../../stores/loadSearchStore';
import { getActiveFilters } from '../../../utils/loads';
import { formatCents } from '../../../utils/money';
import { DestinationSheet } from './DestinationSheet';

/** A chip that opens a sheet of `choices` for the filter `name`. */
function ChoiceChip({ name, value = null, choices, formatChoice }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    { value: null, label: t(`loads.filters.${name}.any`) },
    ...choices.map((choice) => ({ value: choice, label: formatChoice(choice) })),
  ];

  return (
    <>
      <Chip
        role="button"
        trailingIcon="chevron-down"
        label={value === null ? t(`loads.filters.${name}.label`) : formatChoice(value)}
        selected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={t(`loads.filters.${name}.title`)}
        options={options}
        value={value}
        onChange={(choice) => setLoadFilter(name, choice)}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function ToggleChip({ name, value = false, icon }) {
  const { t } = useTranslation();
  return (
    <Chip
      role="checkbox"
      icon={icon}
      label={t(`loads.filters.${name}`)}
      selected={value}
      onPress={() => setLoadFilter(name, !value)}
    />
  );
}

function DestinationChip({ value }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        role="button"
        trailingIcon="chevron-down"
        label={value ? t('loads.filters.destination.value', { name: value }) : t('loads.filters.destination.label')}
        selected={Boolean(value)}
        onPress={() => setIsOpen(true)}
      />
      <DestinationSheet visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

export function LoadFilterBar({ hasLocation }) {
  const { t } = useTranslation();
  const filters = getActiveFilters(useLoadSearchStore((state) => state.filters));

  return (
    <ChipRow label={t('loads.filters.label')}>
      <ChoiceChip
        name="equipment"
        value={filters.equipment}
        choices={EQUIPMENT_TYPES}
        formatChoice={(type) => t(`loads.equipment.${type}`)}
      />
      <ChoiceChip
        name="minRatePerMileCents"
        value={filters.minRatePerMileCents}
        choices={MIN_RATE_PER_MILE_CHOICES_CENTS}
        formatChoice={(cents) => t('loads.filters.minRatePerMileCents.value', { amount: formatCents(cents) })}
      />
      <ToggleChip name="savedOnly" value={filters.savedOnly} icon="bookmark-outline" />
      {hasLocation ? (
        <ChoiceChip
          name="radiusMiles"
          value={filters.radiusMiles}
          choices={RADIUS_CHOICES_MILES}
          formatChoice={(miles) => t('loads.filters.radiusMiles.value', { miles })}
        />
      ) : null}
      <DestinationChip value={filters.destination} />
      <ToggleChip name="factorableOnly" value={filters.factorableOnly} icon="shield-checkmark-outline" />
    </ChipRow>
  );
}
