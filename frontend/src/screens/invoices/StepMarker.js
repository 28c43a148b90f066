import { View } from 'react-native';

import { Icon } from '../../components/ui';
import { createStyles, TONES, useTheme } from '../../theme';

const MARKER_SIZE = 22;
const TONE_ICONS = { error: 'close', warning: 'alert', neutral: 'remove' };

/** A timeline's circle: hollow for a step ahead, filled for one that happened, ringed for the current one. */
export function StepMarker({ tone = 'info', isUpcoming = false, isCurrent = false }) {
  const { colors } = useTheme();
  const styles = useStyles();
  if (isUpcoming) return <View style={[styles.marker, styles.upcoming]} />;

  const backgroundColor = colors[tone === 'info' ? 'primary' : TONES[tone].dot];
  const ring = isCurrent && { boxShadow: `0 0 0 3px ${colors[TONES[tone].container]}` };
  return (
    <View style={[styles.marker, { backgroundColor }, ring]}>
      <Icon name={TONE_ICONS[tone] ?? 'checkmark'} size={15} color="onPrimary" />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  upcoming: { borderWidth: 2, borderColor: colors.outline },
}));
