import { CameraView, PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useEffect, type ReactElement } from 'react';
import { AppState, StyleSheet } from 'react-native';
import type { QrCameraProps } from '@/types/adapters';

export function NativeQrCamera({ onScan, onDeniedChange }: QrCameraProps): ReactElement | null {
  const [permission, , getPermission] = useCameraPermissions({ request: true });
  const isDenied = permission?.status === PermissionStatus.DENIED;

  useEffect(() => onDeniedChange(isDenied), [isDenied, onDeniedChange]);

  // The user may grant access in the system settings and come back.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void getPermission());
    return () => subscription.remove();
  }, [getPermission]);

  if (!permission?.granted) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}
