import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { IconTile } from './Tile';
import { Touchable } from './Touchable';

/**
 * A row of a `ListCard`: tile, title and subtitle, then an amount or a status at the right.
 *
 * @param {string} [props.icon] Shorthand for an `IconTile` of `tone` as `leading`.
 * @param {React.ReactNode} [props.subtitle] Text, which may nest `Text` and `RichText`.
 * @param {string} [props.value] An amount, above `trailing`.
 * @param {React.ReactNode} [props.trailing] A `Badge`, or a short string.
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
  action,
  onPress,
  showChevron = Boolean(onPress) && !value && !action,
  style,
  children,
  ...props
}) {
  const Container = onPress ? Touchable : View;

  return (
    <View style={[styles.row, style]}>
      <Container onPress={onPress} style={[styles.content, action && styles.contentBeforeAction]} {...props}>
        {icon ? <IconTile icon={icon} tone={tone} /> : leading}
        <Column fill style={styles.text}>
          <Text variant="bodyStrong" color={titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color={subtitleColor}>
              {subtitle}
            </Text>
          ) : null}
          {children}
        </Column>
        {value || trailing ? (
          <Column align="flex-end" style={styles.trailing}>
            {value ? <Text variant="amount">{value}</Text> : null}
            {typeof trailing === 'string' ? (
              <Text variant="secondary" align="right">
                {trailing}
              </Text>
            ) : (
              trailing
            )}
          </Column>
        ) : null}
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
  text: { alignItems: 'stretch' },
  trailing: { gap: 2, maxWidth: '50%' },
  chevron: { marginLeft: -spacing.xs, marginRight: -spacing.xs },
  action: { maxWidth: '42%', paddingRight: spacing.lg, paddingVertical: spacing.sm },
});
