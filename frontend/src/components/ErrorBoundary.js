import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getAdapters } from '../adapters/registry';
import { createStyles, spacing, useTheme } from '../theme';
import { EmptyState } from './ui';

function CrashNotice({ onRestart }) {
  const { t } = useTranslation();
  const { StatusBar } = getAdapters();
  const { dark } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.page}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <EmptyState
        icon="construct-outline"
        tone="warning"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.crashAction'), onPress: onRestart }}
      />
    </View>
  );
}

/** Replaces a tree that threw with a notice. `onReset` runs, and is awaited, before the tree mounts again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  restart = async () => {
    await this.props.onReset?.();
    this.setState({ hasError: false });
  };

  render() {
    return this.state.hasError ? <CrashNotice onRestart={this.restart} /> : this.props.children;
  }
}

const useStyles = createStyles((colors) => ({
  page: { flex: 1, justifyContent: 'center', padding: spacing.lg, backgroundColor: colors.background },
}));
