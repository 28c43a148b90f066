import { useTranslation } from 'react-i18next';

import { Icon, ListCard, ListRow, Text, Touchable } from '../../../components/ui';
import { setLoadOrigin } from '../../../stores/loadSearchStore';
import { createStyles, radius, sizes, spacing } from '../../../theme';
import { formatCity } from '../../../utils/fuelRoutes';
import { CitySheet } from './CitySheet';

/** Leaves room for the tab's title on a 320-point screen. */
const MAX_BUTTON_WIDTH = 196;

/** `location` is the result of `useTruckLocation`. */
export function OriginButton({ location, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const deviceLabel = t(location.isKnown || location.isPending ? 'loads.origin.nearMe' : 'loads.origin.unset');

  return (
    <Touchable
      aria-label={location.city ? t('loads.origin.nearCity', { name: formatCity(location.city) }) : deviceLabel}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name="location-outline" size={18} color="primary" />
      <Text variant="secondaryStrong" color="text" maxFontSizeMultiplier={1.2} numberOfLines={1} style={styles.label}>
        {location.city?.name ?? deviceLabel}
      </Text>
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );
}

/** `device` is the result of `useDeviceLocation`. */
export function OriginSheet({ device, visible, onClose }) {
  const { t } = useTranslation();
  const isDeviceBlocked = ['denied', 'unavailable'].includes(device.status);

  function selectOrigin(city) {
    setLoadOrigin(city);
    onClose();
  }

  function selectDevice() {
    if (isDeviceBlocked) device.enableLocation();
    selectOrigin(null);
  }

  const deviceChoice = (
    <ListCard>
      <ListRow
        icon="navigate-outline"
        title={t('fuel.city.useLocation')}
        subtitle={isDeviceBlocked ? t(`fuel.city.${device.status}.hint`) : null}
        onPress={selectDevice}
      />
    </ListCard>
  );

  return (
    <CitySheet
      title={t('loads.origin.title')}
      subtitle={t('loads.origin.subtitle')}
      fieldLabel={t('fuel.city.placeholder')}
      renderChoices={(text) => (text ? null : deviceChoice)}
      onSelectCity={selectOrigin}
      visible={visible}
      onClose={onClose}
    />
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.target,
    maxWidth: MAX_BUTTON_WIDTH,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
}));
