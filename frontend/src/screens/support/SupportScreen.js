import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getAdapters } from '../../adapters/registry';
import {
  Icon,
  IconButton,
  OfflineBanner,
  ScreenHeader,
  ScreenStatusBar,
  showErrorToast,
  StaleBanner,
  useIsCompact,
} from '../../components/ui';
import { useSupportMessages, useSupportSummary } from '../../hooks/useSupport';
import { createStyles, radius, sizes, spacing } from '../../theme';
import { Composer } from './Composer';
import { Thread } from './Thread';

function SupportHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const phone = useSupportSummary().data?.phone;

  function callSupport() {
    getAdapters()
      .linking.dialNumber(phone)
      .catch(() => showErrorToast(t('support.callInstead', { phone })));
  }

  return (
    <ScreenHeader
      title={t('support.title')}
      subtitle={t('support.subtitle')}
      leading={
        isCompact ? null : (
          <View style={styles.avatar}>
            <Icon name="headset-outline" color="onPrimary" />
          </View>
        )
      }
      actions={phone ? <IconButton icon="call-outline" label={t('support.call')} onPress={callSupport} /> : null}
    />
  );
}

/** The thread shrinks above the keyboard, so this screen has a frame of its own instead of `Screen`. */
export function SupportScreen({ route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const query = useSupportMessages();
  const listRef = useRef(null);
  const bottomInset = Math.max(insets.bottom, spacing.md);

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={spacing.md - bottomInset} style={styles.screen}>
      <ScreenStatusBar />
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <SupportHeader />
      </View>
      <OfflineBanner message={t('support.offline')} style={styles.banner} />
      <StaleBanner query={query} style={styles.banner} />
      <Thread query={query} listRef={listRef} />
      <View style={[styles.footer, { paddingBottom: bottomInset }]}>
        <Composer
          invoiceId={route.params?.invoiceId}
          onRemoveInvoice={() => navigation.setParams({ invoiceId: undefined })}
          onSubmitted={() => listRef.current?.scrollToOffset({ offset: 0 })}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { backgroundColor: colors.surface, borderBottomWidth: 1, borderBottomColor: colors.divider },
  avatar: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
