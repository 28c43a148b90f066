import { View } from 'react-native';

import { Text } from '../../components/ui';
import { createStyles, radius, sizes } from '../../theme';
import { getInitials } from '../../utils/text';

/** The signed-in user's initials. */
export function Avatar({ name }) {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="title" color="night" maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  avatar: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radius.pill,
    backgroundColor: colors.highlight,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
