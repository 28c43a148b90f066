import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { sizes, spacing, useTheme } from '../../theme';
import { calculateTicks } from '../../utils/chartScale';
import { joinParts } from '../../utils/text';
import { Row, Text } from '../ui';
import { ChartLabel, LABEL_FONT_SIZE } from './ChartLabel';

const BAR_HEIGHT = 8;
const AXIS_HEIGHT = 20;

const formatPercent = (ratio) => `${ratio * 100}%`;

function Axis({ ticks, formatTick }) {
  const lastIndex = ticks.length - 1;
  const getAnchor = (index) => ({ 0: 'start', [lastIndex]: 'end' })[index];

  return (
    <View aria-hidden>
      <Svg width="100%" height={AXIS_HEIGHT}>
        {ticks.map((tick, index) => (
          <ChartLabel
            key={tick}
            x={formatPercent(index / lastIndex)}
            y={LABEL_FONT_SIZE + 2}
            textAnchor={getAnchor(index)}
          >
            {formatTick(tick)}
          </ChartLabel>
        ))}
      </Svg>
    </View>
  );
}

/**
 * One labelled horizontal bar per item, on a shared axis. Touching a bar shows its `detail`.
 *
 * @param {{ key: string, title: string, value: number, valueText: string, detail: string, isWarning?: boolean }[]} props.bars
 * @param {number} props.minStep The smallest distance between two ticks.
 */
export function BarChart({ label, bars, minStep, formatTick }) {
  const { colors } = useTheme();
  const [selectedKey, setSelectedKey] = useState(null);
  const ticks = calculateTicks(Math.max(...bars.map((bar) => bar.value)), minStep);

  return (
    <View role="group" aria-label={label}>
      {bars.map(({ key, title, value, valueText, detail, isWarning }) => {
        const isSelected = key === selectedKey;
        const normalColor = isSelected ? colors.primary : colors.chartMuted;
        return (
          <Pressable
            key={key}
            role="button"
            aria-label={joinParts(title, valueText, detail)}
            aria-expanded={isSelected}
            onPress={() => setSelectedKey(isSelected ? null : key)}
            style={({ pressed }) => [styles.bar, pressed && styles.pressed]}
          >
            <Row justify="space-between">
              <Text variant="secondary" color="text" style={styles.title}>
                {title}
              </Text>
              <Text variant="secondaryStrong" color={isWarning ? 'warning' : 'text'}>
                {valueText}
              </Text>
            </Row>
            <Svg width="100%" height={BAR_HEIGHT}>
              <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.surfaceVariant} />
              <Rect
                width={formatPercent(value / ticks.at(-1))}
                height={BAR_HEIGHT}
                rx={BAR_HEIGHT / 2}
                fill={isWarning ? colors.warningDot : normalColor}
              />
            </Svg>
            {isSelected ? <Text variant="caption">{detail}</Text> : null}
          </Pressable>
        );
      })}
      <Axis ticks={ticks} formatTick={formatTick} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.target, justifyContent: 'center', gap: spacing.xs, paddingVertical: 6 },
  pressed: { opacity: 0.7 },
  title: { flex: 1 },
});
