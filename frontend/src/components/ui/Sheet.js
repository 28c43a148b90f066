import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useKeyboardHeight } from './useKeyboardHeight';

const FULL_HEIGHT = ['100%'];

export function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

export function SheetBackground({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetBackdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

function ClearSheetBackdrop(props) {
  return <SheetBackdrop {...props} opacity={0} />;
}

/**
 * A modal bottom sheet, as tall as its content, that scrolls and stays above the keyboard.
 * Its children render at the app's root, outside the screen's own context providers.
 *
 * @param {boolean} [props.fullHeight] For content whose height changes, such as search results.
 * @param {boolean} [props.dimmed] False when what is behind the sheet belongs to it, such as a map.
 */
export function Sheet({ visible, onClose, title, subtitle, fullHeight = false, dimmed = true, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const sheetRef = useRef(null);
  const statusRef = useRef('closed');
  const [dismissCount, setDismissCount] = useState(0);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    // The library ignores `present` during its closing animation, so `dismissCount` reruns this afterwards.
    if (visible && statusRef.current === 'closed') {
      statusRef.current = 'open';
      Keyboard.dismiss();
      sheetRef.current.present();
    } else if (!visible && statusRef.current === 'open') {
      statusRef.current = 'closing';
      sheetRef.current.dismiss();
    }
  }, [visible, dismissCount]);

  useEffect(() => {
    if (!visible || Platform.OS !== 'android') return undefined;

    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, [visible]);

  function handleDismiss() {
    const wasClosedByUser = statusRef.current === 'open';
    statusRef.current = 'closed';
    if (wasClosedByUser) onClose();
    else setDismissCount((count) => count + 1);
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      enableDynamicSizing={!fullHeight}
      snapPoints={fullHeight ? FULL_HEIGHT : undefined}
      topInset={insets.top + spacing.sm}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      backdropComponent={dimmed ? SheetBackdrop : ClearSheetBackdrop}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, { paddingBottom: Math.max(insets.bottom, keyboardHeight) + spacing.lg }]}
        >
          <Row>
            <Column fill>
              <Text variant="title" role="heading">
                {title}
              </Text>
              {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
            </Column>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyles((colors) => ({
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: `0 -4px 16px ${colors.shadow}`,
    pointerEvents: 'none',
  },
  content: { paddingHorizontal: spacing.lg, gap: spacing.md },
}));
