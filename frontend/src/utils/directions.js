import { Platform } from 'react-native';

/**
 * The URL that opens `station` in the phone's maps app. Android's `geo:` scheme lets the driver pick
 * any maps app, a truck navigator included. A station whose coordinate is only its city's is searched
 * for by name, so that the driver is not sent to the city's center.
 */
export function buildDirectionsUrl({ lat, lng, name, city, state, isLocationApproximate }) {
  const coordinate = `${lat},${lng}`;
  const searchText = encodeURIComponent(`${name}, ${city}, ${state}`);
  if (Platform.OS === 'android') {
    // Parentheses delimit the label, and encodeURIComponent leaves them as they are.
    const label = encodeURIComponent(name.replace(/[()]/g, ''));
    return `geo:${coordinate}?q=${isLocationApproximate ? searchText : `${coordinate}(${label})`}`;
  }
  return isLocationApproximate
    ? `https://maps.apple.com/?q=${searchText}&sll=${coordinate}`
    : `https://maps.apple.com/?daddr=${coordinate}&dirflg=d`;
}
