import { createContext, use } from 'react';

export interface Toast {
  message: string;
  tone: 'green' | 'amber' | 'red';
}

export const ToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useShowToast(): (toast: Toast) => void {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useShowToast must be called inside ToastContext');
  return showToast;
}
