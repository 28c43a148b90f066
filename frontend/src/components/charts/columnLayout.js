import { calculateTicks, formatCompactDollars } from '../../utils/chartScale';
import { formatDollars } from '../../utils/money';

export const AXIS_WIDTH = 44;
const TOP_MARGIN = 20;
const BOTTOM_MARGIN = 24;
const MIN_STEP_CENTS = 1000;
const MAX_BAR_WIDTH = 64;
/** An empty column stays visible. */
const MIN_BAR_HEIGHT = 2;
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
 * nth column keeps its axis label. Values are then abbreviated or, failing that, only the selected one is shown.
 */
export function calculateColumnLayout(columns, { width, height, selectedIndex }) {
  const tickValues = calculateTicks(Math.max(...columns.map((column) => column.cents)), MIN_STEP_CENTS);
  const baseline = height - BOTTOM_MARGIN;
  const getY = (cents) => baseline - (Math.max(cents, 0) / tickValues.at(-1)) * (baseline - TOP_MARGIN);
  const slotWidth = (width - AXIS_WIDTH) / columns.length;
  const barWidth = Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const labelInterval = Math.ceil(Math.max(...columns.map((column) => estimateWidth(column.label) + 4)) / slotWidth);
  const fitsEveryColumn = (format) => columns.every((column) => estimateWidth(format(column.cents)) <= slotWidth);
  const formatValue = [formatDollars, formatCompactDollars].find(fitsEveryColumn);

  function positionLabel(text, centerX) {
    const textWidth = estimateWidth(text);
    return { text, width: textWidth, x: Math.min(centerX, width - textWidth / 2) };
  }

  const bars = columns.map((column, index) => {
    const centerX = AXIS_WIDTH + slotWidth * (index + 0.5);
    const top = Math.min(getY(column.cents), baseline - MIN_BAR_HEIGHT);
    const isSelected = index === selectedIndex;
    return {
      key: column.key,
      isSelected,
      top,
      path: buildBarPath(centerX - barWidth / 2, top, barWidth, baseline),
      axisLabel: Math.abs(index - selectedIndex) % labelInterval === 0 ? positionLabel(column.label, centerX) : null,
      valueLabel:
        isSelected || (formatValue && column.cents !== 0)
          ? positionLabel((formatValue ?? formatDollars)(column.cents), centerX)
          : null,
    };
  });
  return { bars, ticks: tickValues.map((cents) => ({ cents, y: getY(cents), text: formatCompactDollars(cents) })) };
}
