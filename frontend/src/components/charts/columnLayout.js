import { calculateTicks, formatCompactDollars } from '../../utils/chartScale';
import { formatDollars } from '../../utils/money';

export const AXIS_WIDTH = 44;
const TOP_MARGIN = 20;
const BOTTOM_MARGIN = 24;
const MIN_STEP_CENTS = 1000;
const MAX_BAR_WIDTH = 64;
const BAR_WIDTH_RATIO = 0.68;
const CORNER_RADIUS = 8;
/** A little more than the average width of a character in a chart label. */
const CHARACTER_WIDTH = 7.2;

const estimateWidth = (text) => text.length * CHARACTER_WIDTH;

function buildBarPath(left, top, width, bottom) {
  const radius = Math.min(CORNER_RADIUS, width / 3, bottom - top);
  return `M${left} ${bottom}V${top + radius}q0 ${-radius} ${radius} ${-radius}h${width - 2 * radius}q${radius} 0 ${radius} ${radius}V${bottom}z`;
}

/**
 * Positions the ticks, bars and labels of a column chart. Where labels would collide, only every
 * nth column keeps its axis label and only the selected and the empty ones their value.
 */
export function calculateColumnLayout(columns, { width, height, selectedIndex }) {
  const tickValues = calculateTicks(Math.max(...columns.map((column) => column.cents)), MIN_STEP_CENTS);
  const baseline = height - BOTTOM_MARGIN;
  const getY = (cents) => baseline - (Math.max(cents, 0) / tickValues.at(-1)) * (baseline - TOP_MARGIN);
  const slotWidth = (width - AXIS_WIDTH) / columns.length;
  const barWidth = Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const labelInterval = Math.ceil(Math.max(...columns.map((column) => estimateWidth(column.label) + 4)) / slotWidth);
  const doValuesFit = columns.every((column) => estimateWidth(formatDollars(column.cents)) <= slotWidth);
  const doZerosFit = estimateWidth(formatDollars(0)) <= slotWidth;

  function positionLabel(text, centerX) {
    return { text, x: Math.min(centerX, width - estimateWidth(text) / 2) };
  }

  const bars = columns.map((column, index) => {
    const centerX = AXIS_WIDTH + slotWidth * (index + 0.5);
    const top = getY(column.cents);
    const isSelected = index === selectedIndex;
    return {
      key: column.key,
      isSelected,
      top,
      path: buildBarPath(centerX - barWidth / 2, top, barWidth, baseline),
      axisLabel: Math.abs(index - selectedIndex) % labelInterval === 0 ? positionLabel(column.label, centerX) : null,
      valueLabel:
        doValuesFit || isSelected || (doZerosFit && column.cents === 0)
          ? positionLabel(formatDollars(column.cents), centerX)
          : null,
    };
  });
  return { bars, ticks: tickValues.map((cents) => ({ cents, y: getY(cents), text: formatCompactDollars(cents) })) };
}
