import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { createStyles, radius, spacing } from '../../theme';
import { FieldMessage } from './FieldFrame';
import { Column, Row } from './Layout';
import { Text } from './Text';

export const CODE_LENGTH = 6;

/** A one-time code. One transparent input covers the boxes, so paste and autofill work. */
export function CodeField({ label, value, onChangeText, onComplete, error }) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : -1;

  function handleChangeText(text) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    onChangeText(digits);
    if (digits.length === CODE_LENGTH && digits !== value) onComplete?.(digits);
  }

  return (
    <Column gap="sm">
      <View>
        <Row gap="sm" aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                error && styles.invalid,
                index === activeIndex && (error ? styles.invalidActive : styles.active),
              ]}
            >
              <Text variant="total">{value[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldMessage error={error} />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flex: 1,
    minHeight: 60,
    paddingVertical: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.accent, boxShadow: `0 0 0 3px ${colors.focusRing}` },
  invalidActive: { boxShadow: `0 0 0 3px ${colors.errorRing}` },
  invalid: { borderColor: colors.errorDot },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
}));
