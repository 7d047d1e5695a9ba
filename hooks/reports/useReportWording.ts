import { useTranslation } from 'react-i18next';
import { useGetUserName } from '@/hooks/festival/useGetUserName';
import { useLanguage } from '@/hooks/useLanguage';
import type { ReportWording } from '@/types/reportWording';

export function useReportWording(): ReportWording {
  return { t: useTranslation().t, language: useLanguage(), getUserName: useGetUserName() };
}
