import { Trans } from 'react-i18next';
import { StyleSheet, Text as NativeText } from 'react-native';

import { fonts } from '../../theme';

/** A translation with `<b>` and `<mono>` spans, to nest inside `Text`. Markup in `values` is escaped. */
export function RichText({ i18nKey, values, count }) {
  return (
    <Trans
      i18nKey={i18nKey}
      values={values}
      count={count}
      components={{ b: <NativeText style={styles.bold} />, mono: <NativeText style={styles.mono} /> }}
      tOptions={{ interpolation: { escapeValue: true } }}
      shouldUnescape
    />
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: fonts.semibold },
  mono: { fontFamily: fonts.mono },
});
