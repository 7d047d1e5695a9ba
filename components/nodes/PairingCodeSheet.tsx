import { formatShortCode } from '@wimpel/domain/common/shortCodes';
import { formatTime } from '@wimpel/domain/formatting/formatDates';
import type { PairingCode } from '@wimpel/domain/nodes/pairing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';
import { useClub } from '@/hooks/festival/useFestivalView';
import { useNow } from '@/hooks/useNow';

const PAIR_COMMAND = 'npm run pair --';

interface PairingCodeSheetProps extends PairingCode {
  onClose: () => void;
}

export function PairingCodeSheet({ code, expiresAt, onClose }: PairingCodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { timeZone } = useClub();
  const isExpired = useNow() > Date.parse(expiresAt);

  return (
    <Sheet title={t('nodes.code')} onClose={onClose}>
      <Text color="muted">{t('nodes.codeHint')}</Text>
      <Column gap="xs" align="center" style={styles.command}>
        <Text selectable variant="strong" color="muted">
          {PAIR_COMMAND}
        </Text>
        <Text selectable variant="amount" align="center">
          {formatShortCode(code)}
        </Text>
      </Column>
      {isExpired ? (
        <Notice tone="amber" message={t('nodes.codeExpired')} />
      ) : (
        <Notice tone="blue" message={t('nodes.codeValidity', { time: formatTime(expiresAt, timeZone) })} />
      )}
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  command: { padding: SPACING.gutter, borderRadius: RADIUS.button, backgroundColor: colors.inset },
}));
