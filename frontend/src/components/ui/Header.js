import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useIsCompact } from './useTextMetrics';

function Header({ title, titleVariant, subtitle, leading, actions, wrapsActions = false }) {
  const isCompact = useIsCompact();

  return (
    <Row gap={isCompact ? 'sm' : 'md'} wrap={wrapsActions} justify="space-between" style={styles.header}>
      {leading}
      <Column fill={!wrapsActions}>
        <Text variant={titleVariant} role="heading">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions ? <Row gap={isCompact ? 'xs' : 'sm'}>{actions}</Row> : null}
    </Row>
  );
}

/** The header of a tab's root screen. With `wrapsActions`, actions that leave the title no room go under it. */
export function TabHeader(props) {
  return <Header titleVariant="headline" {...props} />;
}

/**
 * The header of a pushed screen.
 *
 * @param {'back' | 'close' | 'none'} [props.backButton] `close` for a task that slides up.
 * @param {React.ReactNode} [props.leading] Goes between the back button and the title.
 */
export function ScreenHeader({ backButton = 'back', onBack, leading, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const isClose = backButton === 'close';

  return (
    <Header
      titleVariant={isCompact ? 'compactTitle' : 'title'}
      leading={
        <>
          {backButton === 'none' ? null : (
            <IconButton
              icon={isClose ? 'close' : 'chevron-back'}
              label={t(isClose ? 'common.close' : 'common.back')}
              onPress={onBack ?? (() => navigation.goBack())}
            />
          )}
          {leading}
        </>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
