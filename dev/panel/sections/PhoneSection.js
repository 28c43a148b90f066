import { usePhoneStore } from '../../preview/phoneStore';
import { PanelNote, PanelSection, PanelToggle } from '../controls';

export function PhoneSection() {
  const { isAirplaneMode, handOffs } = usePhoneStore();
  const lastHandOff = handOffs.at(-1);

  return (
    <PanelSection title="Phone">
      <PanelToggle
        label="Airplane mode"
        checked={isAirplaneMode}
        onChange={(checked) => usePhoneStore.setState({ isAirplaneMode: checked })}
      />
      {lastHandOff ? (
        <PanelNote>
          Last handed to another app ({lastHandOff.kind}): {lastHandOff.target}
        </PanelNote>
      ) : null}
    </PanelSection>
  );
}
