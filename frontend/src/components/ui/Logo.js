import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { lightColors } from '../../theme/colors';

const TOP_STONE =
  'M47 16c6-.5 10 1.5 12 6.5l1.2 3.5c1.3 4.5-1.2 7-5.7 7h-13c-4.5 0-7-2.5-5.7-7l1-3c1.7-4.5 4.7-6.5 10.2-7zM47 21.5h2l.3 7h-2.6z';
const MIDDLE_STONE =
  'M38 36.5l20-.5c5 0 8 2 9.7 6l1.8 4.5c1.7 4.8-.8 8-6 8h-31c-5.2 0-7.7-3.2-6-8l1.7-4c1.7-4 4.8-5.9 9.8-6zM46.4 40.5h3.2l.5 10h-4.2z';
const BOTTOM_STONE =
  'M30 57.5l36 .5c5.5 0 9 2.3 11 7l2.3 5.5c2.3 5.7-.8 9.5-7 9.5H23.7c-6.2 0-9.3-3.8-7-9.5l2.4-6c1.9-4.7 5.4-7 10.9-7zM45.6 62h4.8l.7 13.5h-6.2z';

/** The cairn on its blue tile or, with `bare`, alone for use on a gradient. */
export function Logo({ size = 44, bare = false }) {
  const cairn = (
    <Svg width={size} height={size} viewBox={bare ? '14 14 68 68' : '0 0 96 96'}>
      <Path d={TOP_STONE} fill={lightColors.highlight} fillRule="evenodd" />
      <Path d={MIDDLE_STONE} fill={lightColors.onGradient} fillRule="evenodd" />
      <Path d={BOTTOM_STONE} fill={lightColors.onGradient} fillRule="evenodd" />
    </Svg>
  );

  return (
    <View aria-hidden>
      {bare ? (
        cairn
      ) : (
        <LinearGradient
          colors={[lightColors.gradientStart, lightColors.gradientEnd]}
          style={{ borderRadius: size / 4 }}
        >
          {cairn}
        </LinearGradient>
      )}
    </View>
  );
}
