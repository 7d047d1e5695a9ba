import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Column } from './Layout';
import { Notice } from './Notice';

interface RetryNoticeProps {
  message: string;
  onRetry: () => void;
}

/** Reports a failed request on a screen that stays usable without its response. */
export function RetryNotice({ message, onRetry }: RetryNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Notice tone="amber" message={message} />
      <Button variant="plain" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </Column>
  );
}
