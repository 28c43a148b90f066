import { Platform } from 'react-native';

import { createStation } from '../../testing/createStation';
import { buildDirectionsUrl } from '../directions';

it('routes to the coordinate of a station', () => {
  expect(buildDirectionsUrl(createStation({ name: 'Gas & Go (East)' }))).toBe(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=40.82,-98.38&dirflg=d',
      android: 'geo:40.82,-98.38?q=40.82,-98.38(Gas%20%26%20Go%20East)',
    }),
  );
});

it('searches by name for a station whose location is approximate', () => {
  expect(buildDirectionsUrl(createStation({ isLocationApproximate: true }))).toContain(
    'q=Prairie%20Lantern%2C%20Grand%20Island%2C%20NE',
  );
});
