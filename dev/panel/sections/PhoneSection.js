import { setCameraDenied, useCameraStore } from '../../adapters/documents/cameraStore';
import { usePhoneStore } from '../../preview/phoneStore';
import { PanelNote, PanelSection, PanelToggle } from '../controls';

export function PhoneSection() {
  const { isAirplaneMode, handOffs } = usePhoneStore();
  const isCameraDenied = useCameraStore((state) => state.isDenied);
  const lastHandOff = handOffs.at(-1);

  return (
    <PanelSection title="Phone">
      <PanelToggle
        label="Airplane mode"
        checked={isAirplaneMode}
        onChange={(checked) => usePhoneStore.setState({ isAirplaneMode: checked })}
      />
      <PanelToggle label="Camera permission denied" checked={isCameraDenied} onChange={setCameraDenied} />
      {lastHandOff ? (
        <PanelNote>
          Last handed to another app ({lastHandOff.kind}): {lastHandOff.target}
        </PanelNote>
      ) : null}
    </PanelSection>
  );
}
