import { act, screen } from '@testing-library/react-native';
import { RefreshControl, ScrollView } from 'react-native';

/** Pulls the one list on the screen that has a refresh control. */
export function pullToRefresh() {
  const controls = screen.UNSAFE_getAllByType(ScrollView).map((list) => list.props.refreshControl);
  return act(async () => controls.find((control) => control?.type === RefreshControl).props.onRefresh());
}
