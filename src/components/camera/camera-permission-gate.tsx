import IconCameraOff from '@tabler/icons-react-native/IconCameraOff';
import IconSettings from '@tabler/icons-react-native/IconSettings';
import type { ReactElement, ReactNode } from 'react';

import { ScrollBody } from '@/components/layouts/scroll-body';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/flex';
import { useCameraPermission } from '@/hooks/use-camera-permission';
import { useServiceMutation } from '@/hooks/use-service-mutation';

interface CameraPermissionGateProps {
  /** One sentence that tells the user what the camera is for. */
  reason: string;
  children: ReactNode;
}

/** Renders `children` once camera permission is granted, and otherwise a button to the system's Settings. */
export function CameraPermissionGate({ reason, children }: CameraPermissionGateProps): ReactElement {
  const permission = useCameraPermission();
  const settingsMutation = useServiceMutation(({ platform }) => platform.linking.openAppSettings(), {
    errorMessage: 'Couldn’t open Settings. Open it from your home screen and allow the camera for Curbshine.',
    isReadOnly: true,
  });

  if (permission === 'granted') return <>{children}</>;
  if (permission === 'pending') return <Column fill />;

  return (
    <ScrollBody>
      <EmptyState
        icon={IconCameraOff}
        title="Camera access is off"
        message={reason}
        size="large"
        action={{ label: 'Open Settings', icon: IconSettings, onPress: () => settingsMutation.run() }}
      />
    </ScrollBody>
  );
}
