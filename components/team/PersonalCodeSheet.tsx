import type { IssuedCode } from '@wimpel/domain/team/invitation';
import type { ReactElement } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { CodeDisplay } from './CodeDisplay';
import { ShareLinkButton } from './ShareLinkButton';

interface PersonalCodeSheetProps {
  title: string;
  subtitle: string;
  message: string;
  issuedCode: IssuedCode;
  onClose: () => void;
}

/** Shows a single-use code. The node keeps only its hash, so it cannot be shown again. */
export function PersonalCodeSheet({ message, issuedCode, ...sheetProps }: PersonalCodeSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <CodeDisplay {...issuedCode} />
      <Text color="muted" align="center">
        {message}
      </Text>
      <ShareLinkButton code={issuedCode.code} />
    </Sheet>
  );
}
