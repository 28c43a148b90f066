import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '../components/ui';
import { ROUTES } from '../constants/routes';
import { createStyles, radius, sizes, spacing } from '../theme';
import { TAB_ICONS } from './tabs';

function TabButton({ name, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textTertiary';

  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      {name === ROUTES.Documents ? (
        <View style={[styles.raisedRing, isSelected && styles.raisedRingSelected]}>
          <View style={styles.raisedCircle}>
            <Icon name={TAB_ICONS[name]} size={26} color="onPrimary" />
          </View>
        </View>
      ) : (
        <View style={[styles.indicator, isSelected && styles.indicatorSelected]}>
          <Icon name={TAB_ICONS[name]} color={color} />
        </View>
      )}
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1}>
        {t(`common.tabs.${name}`)}
      </Text>
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();

  function selectTab(route, isSelected) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name}
          isSelected={index === state.index}
          onPress={() => selectTab(route, index === state.index)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    flexBasis: 'auto',
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingBottom: spacing.xs,
  },
  pressed: { opacity: 0.7 },
  indicator: { width: 56, height: 32, borderRadius: radius.card, alignItems: 'center', justifyContent: 'center' },
  indicatorSelected: { backgroundColor: colors.primaryContainer },
  raisedRing: {
    padding: 3,
    marginBottom: -2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  raisedRingSelected: { borderColor: colors.primary },
  raisedCircle: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
}));
