import { formatShortCode } from '@wimpel/domain/common/shortCodes';
import { formatDateTime } from '@wimpel/domain/formatting/formatDates';
import type { IssuedCode } from '@wimpel/domain/team/invitation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Layout';
import { QrCode } from '@/components/ui/QrCode';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useClub } from '@/hooks/festival/useFestivalView';
import { useJoinUrl } from '@/hooks/team/useJoinUrl';
import { useLanguage } from '@/hooks/useLanguage';

/** The size of `QrCode` with its quiet zone. */
const PLACEHOLDER_SIZE = 240;

/** An invitation as a QR code and as a code to type. */
export function CodeDisplay({ code, expiresAt }: IssuedCode): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timeZone } = useClub();
  const url = useJoinUrl(code);
  return (
    <Column gap="xs" align="center">
      {url ? (
        <QrCode value={url} label={t('team.codes.qrLabel')} />
      ) : (
        <SkeletonBlock width={PLACEHOLDER_SIZE} height={PLACEHOLDER_SIZE} />
      )}
      <Text selectable variant="amount" align="center" maxScale={1.1} style={styles.code}>
        {formatShortCode(code)}
      </Text>
      <Text variant="caption" color="muted" align="center">
        {t('team.codes.validUntil', { time: formatDateTime(expiresAt, timeZone, language) })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  code: { marginTop: SPACING.sm, letterSpacing: 0.5 },
});
