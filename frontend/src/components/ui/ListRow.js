import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { IconTile } from './Tile';
import { Touchable } from './Touchable';
import { useIsCompact } from './useTextMetrics';

/** A longer title needs the row's full width on any phone. */
const MAX_SIDE_BY_SIDE_TITLE_LENGTH = 32;

/**
 * A row of a `ListCard`: tile, title and subtitle, then an amount or a status at the right.
 * In a compact layout or after a long title, those go under the text unless they fit beside it.
 *
 * @param {string} [props.icon] Shorthand for an `IconTile` of `tone` as `leading`.
 * @param {React.ReactNode} [props.subtitle] Text, which may nest `Text` and `RichText`.
 * @param {string} [props.value] An amount, above `trailing`.
 * @param {React.ReactNode} [props.trailing] A `Badge`, or a short string.
 * @param {React.ReactNode} [props.mark] The state of a row that is a control, such as a switch. It stays at the right.
 * @param {React.ReactNode} [props.action] A control of its own, outside the row's target.
 * @param {React.ReactNode} [props.children] Extra content under the subtitle.
 */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  titleColor,
  subtitle,
  subtitleColor,
  value,
  trailing,
  mark,
  action,
  onPress,
  showChevron = Boolean(onPress) && !value && !action,
  style,
  children,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  const canStack = useIsCompact() || title?.length > MAX_SIDE_BY_SIDE_TITLE_LENGTH;

  return (
    <View style={[styles.row, style]}>
      <Container onPress={onPress} style={[styles.content, action && styles.contentBeforeAction]} {...props}>
        {icon ? <IconTile icon={icon} tone={tone} /> : leading}
        <View style={[styles.body, canStack && styles.stackingBody]}>
          <View style={canStack ? styles.stackingText : styles.text}>
            <Text variant="bodyStrong" color={titleColor}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="secondary" color={subtitleColor}>
                {subtitle}
              </Text>
            ) : null}
            {children}
          </View>
          {value || trailing ? (
            <View style={canStack ? [styles.stackingTrailing, value && styles.valueAtRight] : styles.trailing}>
              {value ? <Text variant="amount">{value}</Text> : null}
              {typeof trailing === 'string' ? (
                <Text variant="secondary" align={canStack ? 'left' : 'right'}>
                  {trailing}
                </Text>
              ) : (
                trailing
              )}
            </View>
          ) : null}
        </View>
        {mark}
        {showChevron ? <Icon name="chevron-forward" size={18} style={styles.chevron} /> : null}
      </Container>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  contentBeforeAction: { paddingRight: spacing.sm },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing.md },
  text: { flex: 1 },
  trailing: { alignItems: 'flex-end', gap: 2, maxWidth: '60%' },
  stackingBody: { flexWrap: 'wrap', rowGap: spacing.xs },
  stackingText: { flexGrow: 1, flexShrink: 1 },
  stackingTrailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  valueAtRight: { flexDirection: 'row-reverse', flexGrow: 1, justifyContent: 'space-between' },
  chevron: { marginLeft: -spacing.xs, marginRight: -spacing.xs },
  action: { maxWidth: '42%', paddingRight: spacing.lg, paddingVertical: spacing.sm },
});
