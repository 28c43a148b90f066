import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PeriodStepper } from '../../../components/PeriodStepper';
import { Button, Column, FormDateField, SegmentedControl, Sheet } from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import { getEarliestReportDate, getMinOffset, PRESETS } from '../../../utils/reportRanges';

const CUSTOM = 'custom';
const endDateRule = { validate: (to, { from }) => from <= to || 'report_range_invalid' };

function CustomRangeForm({ range, onSubmit }) {
  const { t } = useTranslation();
  const { today } = useDates();
  const { control, handleSubmit } = useForm({ defaultValues: { from: range.from, to: range.to } });
  const limits = { minDate: getEarliestReportDate(today), maxDate: today };

  return (
    <>
      <FormDateField
        control={control}
        name="from"
        label={t('reports.range.from')}
        rules={{ deps: ['to'] }}
        {...limits}
      />
      <FormDateField control={control} name="to" label={t('reports.range.to')} rules={endDateRule} {...limits} />
      <Button label={t('reports.range.apply')} onPress={handleSubmit(onSubmit)} />
    </>
  );
}

/** `selection` is `{ preset, offset }` or, for custom dates, `{ range }`. `range` is the dates that it stands for. */
export function RangeControls({ selection, range, onChange }) {
  const { t } = useTranslation();
  const dates = useDates();
  const [isPicking, setIsPicking] = useState(false);
  const { preset, offset } = selection;
  const rangeText = dates.formatRange(range, { showsYear: true });

  function applyCustomRange(customRange) {
    setIsPicking(false);
    onChange({ range: customRange });
  }

  return (
    <Column>
      <SegmentedControl
        label={t('reports.range.label')}
        options={[...PRESETS, CUSTOM].map((value) => ({ value, label: t(`reports.range.${value}`) }))}
        value={preset ?? CUSTOM}
        onChange={(value) => (value === CUSTOM ? setIsPicking(true) : onChange({ preset: value, offset: 0 }))}
      />
      {preset ? (
        <PeriodStepper
          label={rangeText}
          offset={offset}
          minOffset={getMinOffset(preset)}
          onChange={(nextOffset) => onChange({ preset, offset: nextOffset })}
        />
      ) : (
        <Button
          label={rangeText}
          icon="calendar-clear-outline"
          variant="text"
          size="small"
          onPress={() => setIsPicking(true)}
        />
      )}
      <Sheet visible={isPicking} onClose={() => setIsPicking(false)} title={t('reports.range.custom')}>
        <CustomRangeForm range={range} onSubmit={applyCustomRange} />
      </Sheet>
    </Column>
  );
}
