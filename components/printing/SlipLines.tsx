import { isKitchenContent, type SlipContent } from '@wimpel/domain/printing/slipRecords';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { describeLineOptions } from '@/utils/describeLineOptions';
import { formatQuantities } from '@/utils/formatQuantities';

/** What a slip says, so that the waiter can read it out to the kitchen. */
export function SlipLines({ content }: { content: SlipContent }): ReactElement | null {
  const { t } = useTranslation();
  if (!isKitchenContent(content)) return null;
  return (
    <Column>
      {content.lines.map((line) => {
        const text = formatQuantities([line]);
        const options = describeLineOptions({ ...line, ownUse: false }, t);
        return (
          <Column key={line.id} gap="none">
            {line.isReplaced ? (
              <Text color="muted">{t('printing.replacedLine', { line: text })}</Text>
            ) : (
              <Text variant="strong">{text}</Text>
            )}
            {options ? (
              <Text variant="caption" color="muted">
                {options}
              </Text>
            ) : null}
          </Column>
        );
      })}
    </Column>
  );
}
