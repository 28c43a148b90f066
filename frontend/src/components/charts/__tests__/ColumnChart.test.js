import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../testing/renderWithProviders';
import { calculateTicks, formatCompactDollars } from '../../../utils/chartScale';
import { ColumnChart } from '../ColumnChart';
import { calculateColumnLayout } from '../columnLayout';

const COLUMNS = [
  { key: 'first', label: '1–3', title: 'Jan 1–3', cents: 785_000, detail: '3 invoices' },
  { key: 'second', label: '4–10', title: 'Jan 4–10', cents: 0, detail: '0 invoices' },
];

it('gives a screen reader every column, an empty one as zero', () => {
  renderWithProviders(<ColumnChart label="Revenue" columns={COLUMNS} />);

  expect(
    screen.getAllByRole('radio').map((column) => column.props.accessibilityLabel ?? column.props['aria-label']),
  ).toEqual(['Jan 1–3 · $7,850.00 · 3 invoices', 'Jan 4–10 · $0.00 · 0 invoices']);
});

it('shows the exact value of the column that is touched', () => {
  renderWithProviders(<ColumnChart label="Revenue" columns={COLUMNS} />);

  fireEvent.press(screen.getByRole('radio', { name: /Jan 1–3/ }));

  expect(screen.getByText('$7,850.00')).toBeOnTheScreen();
});

it.each([
  [0, ['$0', '$10', '$20']],
  [1_010_000, ['$0', '$4k', '$8k', '$12k']],
  [160_000, ['$0', '$400', '$800', '$1.2k', '$1.6k']],
  [190_000_000, ['$0', '$500k', '$1M', '$1.5M', '$2M']],
])('gives a maximum of %d cents the axis %j', (maxCents, expected) => {
  expect(calculateTicks(maxCents, 1000).map(formatCompactDollars)).toEqual(expected);
});

it('abbreviates the values of a week, and leaves an empty day unlabelled', () => {
  const columns = [183_500, 0, 0, 0, 0, 0, 215_000].map((cents, index) => ({ key: index, label: 'Mon', cents }));

  const { bars } = calculateColumnLayout(columns, { width: 324, height: 168, selectedIndex: 6 });

  expect(bars.flatMap((bar) => bar.valueLabel?.text ?? [])).toEqual(['$1.8k', '$2.2k']);
});

it('labels only the selected value when the values would collide', () => {
  const columns = Array.from({ length: 14 }, (_, index) => ({ key: index, label: 'Nov 16', cents: 1_234_500 }));

  const { bars } = calculateColumnLayout(columns, { width: 256, height: 168, selectedIndex: 5 });

  expect(bars.filter((bar) => bar.valueLabel).map((bar) => bar.key)).toEqual([5]);
});
