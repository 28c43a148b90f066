import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput } from 'react-native';

import { createStyles, fonts, MAX_FONT_SCALE, spacing, typography, useTheme } from '../../theme';
import { formatCents } from '../../utils/money';
import { parseAmount } from '../../utils/typedValues';
import { FieldFrame } from './FieldFrame';
import { IconButton } from './IconButton';

/**
 * Takes the props of `FieldFrame`; the rest go to the `TextInput`.
 *
 * @param {'body' | 'mono' | 'amount' | 'hero'} [props.variant]
 */
export function TextField({
  ref,
  label,
  tag,
  icon,
  trailing,
  footer,
  error,
  hint,
  fill,
  style,
  variant = 'body',
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { colors, dark } = useTheme();
  const styles = useStyles();
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(ref, () => inputRef.current);

  return (
    <FieldFrame
      {...{ label, tag, icon, trailing, footer, error, hint, fill, style, isFocused }}
      pressableProps={{ accessible: false, tabIndex: -1, onPress: () => inputRef.current.focus() }}
    >
      <TextInput
        ref={inputRef}
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.textTertiary}
        // iOS tints the selection itself; Android paints it opaque.
        selectionColor={Platform.select({ android: colors.focusRing, default: colors.accent })}
        cursorColor={colors.accent}
        selectionHandleColor={colors.accent}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={variant === 'hero' ? 1 : MAX_FONT_SCALE}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, styles[variant], inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

/** Dollars and cents. `value` stays text, to read with `parseAmount`; a valid one is formatted on blur. */
export function AmountField({ value, onChangeText, onBlur, variant = 'amount', ...props }) {
  function handleBlur(event) {
    const amountCents = parseAmount(value);
    if (amountCents !== null && formatCents(amountCents) !== value) onChangeText(formatCents(amountCents));
    onBlur?.(event);
  }

  return (
    <TextField
      variant={variant}
      inputMode="decimal"
      placeholder={formatCents(0)}
      maxLength={20}
      value={value}
      onChangeText={onChangeText}
      onBlur={handleBlur}
      {...props}
    />
  );
}

/** Without a `label`, the `placeholder` names the field. */
export function SearchField({ value, onChangeText, label, placeholder, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <TextField
      icon="search-outline"
      label={label}
      aria-label={label ?? placeholder}
      placeholder={placeholder}
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={100}
      value={value}
      onChangeText={onChangeText}
      trailing={
        value ? (
          <IconButton
            icon="close-circle-outline"
            label={t('common.clear')}
            variant="plain"
            color="textSecondary"
            onPress={() => onChangeText('')}
            style={styles.clear}
          />
        ) : null
      }
      {...props}
    />
  );
}

// A lineHeight on a single-line iOS input shifts its text down, so the inputs set a minimum height instead.
const createInputStyle = ({ lineHeight, ...font }) => ({ ...font, minHeight: lineHeight });

const useStyles = createStyles((colors) => ({
  input: { color: colors.text, padding: 0, width: '100%' },
  body: createInputStyle(typography.body),
  mono: createInputStyle({ ...typography.body, fontFamily: fonts.mono }),
  amount: createInputStyle(typography.amount),
  hero: { ...createInputStyle(typography.hero), marginVertical: spacing.xs },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  clear: { marginVertical: -spacing.sm, marginRight: -spacing.md },
}));
