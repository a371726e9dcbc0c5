import { Camera, type PermissionResponse } from 'expo-camera';
import { useCallback, useEffect, useState } from 'react';
import { prepareDecoder, watchCameraAccess } from '@/lib/device/camera';

export type CameraState = 'starting' | 'unasked' | 'denied' | 'broken' | 'ready';

export interface CameraControl {
  state: CameraState;
  /** Asks for the permission if it is missing, and starts over. */
  ask(): void;
  markBroken(): void;
}

type Access = 'unasked' | 'denied' | 'granted';

function accessOf({ granted, status }: PermissionResponse): Access {
  if (granted) return 'granted';
  return status === 'denied' ? 'denied' : 'unasked';
}

/** Whether the camera can scan, kept current while the guard visits the settings. */
export function useCamera(): CameraControl {
  const [access, setAccess] = useState<Access | null>(null);
  const [device, setDevice] = useState<'starting' | 'broken' | 'ready'>('starting');
  const markBroken = useCallback(() => setDevice('broken'), []);

  useEffect(() => {
    if (device === 'starting') prepareDecoder().then(() => setDevice('ready'), markBroken);
  }, [device, markBroken]);

  useEffect(() => {
    async function look() {
      const found = await Camera.getCameraPermissionsAsync().then(
        accessOf,
        () => 'unasked' as const,
      );
      // Some browsers report "unasked" for ever, whatever the answer was.
      setAccess((known) => (found === 'unasked' && known ? known : found));
    }
    void look();
    return watchCameraAccess(look);
  }, []);

  function ask() {
    setDevice('starting');
    Camera.requestCameraPermissionsAsync().then(
      (answer) => setAccess(accessOf(answer)),
      markBroken,
    );
  }

  return { state: access === 'granted' ? device : (access ?? 'starting'), ask, markBroken };
}
