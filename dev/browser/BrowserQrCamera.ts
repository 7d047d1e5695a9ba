import { useEffect } from 'react';
import type { QrCameraProps } from '@/types/adapters';

/** The preview has no camera. Text pasted into the page counts as a scan. */
export function BrowserQrCamera({ onScan, onDeniedChange }: QrCameraProps): null {
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener('paste', (event) => onScan(event.clipboardData?.getData('text') ?? ''), { signal });
    window.addEventListener('denycamera', () => onDeniedChange(true), { signal });
    return () => controller.abort();
  }, [onDeniedChange, onScan]);
  return null;
}
