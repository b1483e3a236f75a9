import IconBolt from '@tabler/icons-react-native/IconBolt';
import IconBoltOff from '@tabler/icons-react-native/IconBoltOff';
import { type ReactElement, useState } from 'react';

import { CameraPermissionGate } from '@/components/camera/camera-permission-gate';
import { VinScanner } from '@/components/customers/vin-scanner';
import { Screen } from '@/components/layouts/screen';
import { IconButton } from '@/components/ui/icon-button';
import type { RootScreenProps } from '@/navigation/route-types';
import { sendScreenResult, vinListeners } from '@/stores/screen-results';
import { ColorSchemeContext } from '@/theme/use-theme';

export function VinScannerScreen({ navigation, route }: RootScreenProps<'VinScanner'>): ReactElement {
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [attemptIndex, setAttemptIndex] = useState(0);

  function confirmVin(vin: string): void {
    sendScreenResult(vinListeners, route.params.requestId, vin);
    navigation.goBack();
  }

  const torchButton = (
    <IconButton
      icon={isTorchOn ? IconBolt : IconBoltOff}
      label={isTorchOn ? 'Turn light off' : 'Turn light on'}
      size="large"
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <ColorSchemeContext value="dark">
      <Screen title="Scan VIN" headerActions={torchButton}>
        <CameraPermissionGate reason="Curbshine uses the camera to read the VIN. You can also go back and type it.">
          <VinScanner
            key={attemptIndex}
            isTorchOn={isTorchOn}
            onConfirm={confirmVin}
            onRetry={() => setAttemptIndex(attemptIndex + 1)}
          />
        </CameraPermissionGate>
      </Screen>
    </ColorSchemeContext>
  );
}
