import { useLanguage } from '@/hooks/useLanguage';
import { de } from '../locales/de';
import { en, type GuestTexts } from '../locales/en';
import { getRefusalCode } from '../services/guestApi';

export function useTexts(): GuestTexts {
  return { de, en }[useLanguage()];
}

export function describeError(error: unknown, { errors, closedMessage }: GuestTexts): string {
  const code = getRefusalCode(error);
  if (code === null) return errors.noConnection;
  if (code === 'orderingClosed') return closedMessage;
  return code === 'menuChanged' || code === 'rateLimited' ? errors[code] : errors.unexpected;
}
