import { formatShortCode } from '@wimpel/domain/common/shortCodes';
import { formatDateTime } from '@wimpel/domain/formatting/formatDates';
import type { IssuedCode } from '@wimpel/domain/team/invitation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column } from '@/components/ui/Layout';
import { QrCode } from '@/components/ui/QrCode';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useClub } from '@/hooks/festival/useFestivalView';
import { useJoinUrl } from '@/hooks/team/useJoinUrl';
import { useLanguage } from '@/hooks/useLanguage';

const MAX_QR_SIZE = 280;
/** The share of the screen's shorter side that fits inside a card on the smallest phone. */
const QR_SCREEN_RATIO = 0.68;

/** An invitation as a QR code and as a code to type. */
export function CodeDisplay({ code, expiresAt }: IssuedCode): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timeZone } = useClub();
  const url = useJoinUrl(code);
  const { width, height } = useWindowDimensions();
  const qrSize = Math.min(MAX_QR_SIZE, Math.round(Math.min(width, height) * QR_SCREEN_RATIO));

  return (
    <Column gap="xs" align="center">
      {url ? (
        <QrCode value={url} size={qrSize} label={t('team.codes.qrLabel')} />
      ) : (
        <SkeletonBlock width={qrSize} height={qrSize} />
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
