import { Fragment, useState } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';

import { getAdapters } from '../../adapters/registry';
import { createStyles, radius, spacing, useTheme } from '../../theme';
import { formatCents } from '../../utils/money';
import { joinParts } from '../../utils/text';
import { Column, Row, Text } from '../ui';
import { ChartLabel, LABEL_FONT_SIZE } from './ChartLabel';
import { AXIS_WIDTH, calculateColumnLayout } from './columnLayout';

/** From the top of a bar to the baseline of its value. */
const VALUE_OFFSET = 6;
const DIGIT_HEIGHT = 10;

function Plot({ columns, width, height, selectedIndex }) {
  const { colors } = useTheme();
  const { bars, ticks } = calculateColumnLayout(columns, { width, height, selectedIndex });

  return (
    <Svg width={width} height={height}>
      {ticks.map(({ cents, y, text }) => (
        <Fragment key={cents}>
          <Line x1={AXIS_WIDTH} x2={width} y1={y} y2={y} stroke={cents === 0 ? colors.outline : colors.divider} />
          <ChartLabel x={AXIS_WIDTH - spacing.sm} y={y + LABEL_FONT_SIZE / 3} textAnchor="end">
            {text}
          </ChartLabel>
        </Fragment>
      ))}
      {/* These hide the grid line behind each value. */}
      {bars.map(({ key, top, valueLabel }) =>
        valueLabel ? (
          <Rect
            key={key}
            x={valueLabel.x - valueLabel.width / 2}
            y={top - VALUE_OFFSET - DIGIT_HEIGHT}
            width={valueLabel.width}
            height={DIGIT_HEIGHT + 2}
            fill={colors.surface}
          />
        ) : null,
      )}
      {bars.map(({ key, path, isSelected }) => (
        <Path key={key} d={path} fill={isSelected ? colors.primary : colors.chartMuted} />
      ))}
      {bars.map(({ key, top, isSelected, axisLabel, valueLabel }) => (
        <Fragment key={key}>
          {valueLabel ? (
            <ChartLabel x={valueLabel.x} y={top - VALUE_OFFSET} isStrong>
              {valueLabel.text}
            </ChartLabel>
          ) : null}
          {axisLabel ? (
            <ChartLabel x={axisLabel.x} y={height - spacing.xs} isStrong={isSelected}>
              {axisLabel.text}
            </ChartLabel>
          ) : null}
        </Fragment>
      ))}
    </Svg>
  );
}

/**
 * Amounts of money over time. Touching a column shows its exact value under the chart, and a screen
 * reader reads each column as an option. The last column is selected at first.
 *
 * @param {{ key: string, label: string, title: string, cents: number, detail?: string }[]} props.columns
 *   `label` is for the axis; `title` and `detail` describe the column in full.
 */
export function ColumnChart({ label, columns, height = 168 }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [selectedKey, setSelectedKey] = useState(null);
  const selected = columns.find(({ key }) => key === selectedKey) ?? columns.at(-1);

  function selectColumn(key) {
    getAdapters().haptics.notifySelection();
    setSelectedKey(key);
  }

  return (
    <Column gap="sm">
      <View style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <View aria-hidden style={styles.plot}>
          {width > 0 ? (
            <Plot columns={columns} width={width} height={height} selectedIndex={columns.indexOf(selected)} />
          ) : null}
        </View>
        <View role="radiogroup" aria-label={label} style={styles.targets}>
          {columns.map(({ key, title, cents, detail }) => (
            <Pressable
              key={key}
              role="radio"
              aria-checked={key === selected.key}
              aria-label={joinParts(title, formatCents(cents), detail)}
              onPress={() => selectColumn(key)}
              style={styles.target}
            />
          ))}
        </View>
      </View>
      <Row justify="space-between" wrap style={styles.readout}>
        <Column style={styles.readoutText}>
          <Text variant="secondaryStrong">{selected.title}</Text>
          {selected.detail ? <Text variant="caption">{selected.detail}</Text> : null}
        </Column>
        <Text variant="amount">{formatCents(selected.cents)}</Text>
      </Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  plot: { position: 'absolute' },
  targets: { flex: 1, flexDirection: 'row', marginLeft: AXIS_WIDTH },
  target: { flex: 1 },
  readoutText: { flexShrink: 1 },
  readout: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceVariant,
  },
}));
