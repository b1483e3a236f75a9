import IconDeviceMobile from '@tabler/icons-react-native/IconDeviceMobile';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { SectionCard } from '@/components/ui/section-card';
import { SwitchRow } from '@/components/ui/switch-row';
import type { FakeServices } from '@dev/fakes/create-fake-services';

interface FakeDeviceCardProps {
  fakes: FakeServices;
  onChange(): void;
  onClose(): void;
}

const PERMISSION_NAMES = ['camera', 'speech', 'calendar', 'contacts'] as const;
const VIN_BARCODE_PAYLOAD = 'I1HGCM82633A004352';

export function FakeDeviceCard({ fakes, onChange, onClose }: FakeDeviceCardProps): ReactElement {
  function updateFake<Fake extends object>(fake: Fake, changes: Partial<Fake>): void {
    Object.assign(fake, changes);
    onChange();
  }

  function closeAndRun(action: () => unknown): void {
    onClose();
    action();
  }

  return (
    <SectionCard icon={IconDeviceMobile} title="Device">
      {PERMISSION_NAMES.map((name) => (
        <SwitchRow
          key={name}
          label={`Allow ${name}`}
          isOn={fakes[name].isPermissionGranted}
          onChange={(isPermissionGranted) => updateFake(fakes[name], { isPermissionGranted })}
        />
      ))}
      <SwitchRow
        label="Storage full"
        isOn={fakes.files.isStorageFull}
        onChange={(isStorageFull) => updateFake(fakes.files, { isStorageFull })}
      />
      <Button
        label="Press the volume button"
        variant="outline"
        onPress={() => closeAndRun(() => fakes.volumeButton.pressButton())}
      />
      <Button
        label="Scan a VIN barcode"
        variant="outline"
        onPress={() => closeAndRun(() => fakes.camera.scanBarcode(VIN_BARCODE_PAYLOAD))}
      />
    </SectionCard>
  );
}
