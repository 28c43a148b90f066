import { ROUTES } from '../constants/routes';

export const TAB_ICONS = {
  [ROUTES.Funding]: 'wallet-outline',
  [ROUTES.Fuel]: 'water-outline',
  [ROUTES.Documents]: 'document-text-outline',
  [ROUTES.Loads]: 'cube-outline',
  [ROUTES.More]: 'grid-outline',
};

export const TAB_NAMES = Object.keys(TAB_ICONS);

/** Shows a tab from anywhere, closing the screens above the tabs. */
export function openTab(navigation, name, params) {
  navigation.navigate(ROUTES.Tabs, { screen: name, params }, { pop: true });
}
