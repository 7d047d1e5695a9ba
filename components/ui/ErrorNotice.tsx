import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/utils/getErrorMessage';
import { Notice } from './Notice';

/** Shows `error` in the user's words, or nothing if there is none. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation();
  return error ? <Notice tone="red" message={getErrorMessage(error, t)} /> : null;
}
