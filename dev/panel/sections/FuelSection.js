import { PLACES, useFakeLocationStore } from '../../adapters/fuel/fakeLocation';
import { callDevServer } from '../../devApi';
import { PanelButton, PanelNote, PanelSection, PanelSelect, PanelToggle } from '../controls';

const ACCESS_OPTIONS = [
  { value: 'granted', label: 'Allowed' },
  { value: 'denied', label: 'Denied' },
  { value: 'noFix', label: 'No GPS fix' },
];
const PLACE_OPTIONS = Object.keys(PLACES).map((name) => ({ value: name, label: name }));

export function FuelSection() {
  const { access, placeName, hasMapTiles } = useFakeLocationStore();
  const createSetter = (name) => (value) => useFakeLocationStore.setState({ [name]: value });

  return (
    <PanelSection title="Location and fuel prices">
      <PanelSelect label="Location" options={ACCESS_OPTIONS} value={access} onChange={createSetter('access')} />
      <PanelSelect label="Phone is in" options={PLACE_OPTIONS} value={placeName} onChange={createSetter('placeName')} />
      <PanelToggle label="Map tiles load" checked={hasMapTiles} onChange={createSetter('hasMapTiles')} />
      <PanelButton label="Change all diesel prices" onClick={() => callDevServer('POST', '/dev/fuel/prices')} />
      <PanelNote>Dodge City to Garden City, KS has one station 2 mi from the route and one 12 mi from it.</PanelNote>
    </PanelSection>
  );
}
