import { useEffect, useState } from 'react';

import { useServices } from './use-services';

type CameraPermission = 'pending' | 'granted' | 'denied';

/** Requests camera permission on mount, and reads it again when the user returns from Settings. */
export function useCameraPermission(): CameraPermission {
  const { camera, lifecycle } = useServices().platform;
  const [permission, setPermission] = useState<CameraPermission>('pending');

  useEffect(() => {
    function storePermission(permissionCheck: Promise<boolean>): void {
      permissionCheck.then(
        (isGranted) => setPermission(isGranted ? 'granted' : 'denied'),
        () => setPermission('denied'),
      );
    }

    storePermission(camera.hasPermission().then((isGranted) => isGranted || camera.requestPermission()));
    // Closing the system prompt also foregrounds the app, so requesting here would prompt in a loop.
    return lifecycle.subscribeToForeground(() => storePermission(camera.hasPermission()));
  }, [camera, lifecycle]);

  return permission;
}
