import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getAdapters } from '../../adapters/registry';
import { createStyles, spacing, useTheme } from '../../theme';
import { OfflineBanner } from './Banner';
import { useToastClearance } from './Toast';
import { useKeyboardHeight } from './useKeyboardHeight';
import { useBottomPadding, useRefreshControl } from './useScrollProps';

/** Sets the status bar's colour while the screen has focus. `Screen` already includes it. */
export function ScreenStatusBar({ onDark = false }) {
  const { StatusBar } = getAdapters();
  const { dark } = useTheme();
  return useIsFocused() ? <StatusBar style={dark || onDark ? 'light' : 'dark'} /> : null;
}

/**
 * The frame of every screen: safe areas, offline banner, and content that scrolls clear of the keyboard.
 *
 * @param {React.ReactNode} [props.header] A `ScreenHeader` or `TabHeader`.
 * @param {React.ReactNode} [props.toolbar] Fixed under the header: a search field or a `ChipRow`.
 * @param {React.ReactNode} [props.footer] The main action, fixed above the home bar and the keyboard.
 * @param {() => Promise<unknown>} [props.onRefresh] Turns on pull to refresh.
 * @param {boolean} [props.scroll] False for content that scrolls itself; it then gets no padding.
 * @param {boolean} [props.darkHeader] The header is dark and pads the status bar itself.
 */
export function Screen({
  header,
  toolbar,
  footer,
  onRefresh,
  offlineMessage,
  scroll = true,
  scrollRef,
  darkHeader = false,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  // Between the banner, the footer and the keyboard, a small phone has no room left for the field.
  const showsOfflineBanner = useKeyboardHeight() === 0 || !footer;
  const footerInset = Math.max(insets.bottom, spacing.md);
  useToastClearance(footer ? footerHeight - insets.bottom : 0);

  return (
    <View style={[styles.screen, { paddingTop: darkHeader ? 0 : insets.top }]}>
      <ScreenStatusBar onDark={darkHeader} />
      {header}
      {showsOfflineBanner ? <OfflineBanner message={offlineMessage} style={styles.toolbar} /> : null}
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      {scroll ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + spacing.xl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.body}
          contentContainerStyle={[styles.content, { paddingBottom: footer ? spacing.lg : bottomPadding }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: footerInset - spacing.md }}>
          <View
            style={[styles.footer, { paddingBottom: footerInset }]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  toolbar: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.sm, gap: spacing.sm },
  body: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, gap: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
