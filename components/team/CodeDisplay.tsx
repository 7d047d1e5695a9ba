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
/** The shares of the screen that a card and the bars leave free, on a small phone and in landscape. */
const QR_WIDTH_RATIO = 0.68;
const QR_HEIGHT_RATIO = 0.5;

/** An invitation as a QR code and as a code to type. */
export function CodeDisplay({ code, expiresAt }: IssuedCode): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timeZone } = useClub();
  const url = useJoinUrl(code);
  const { width, height } = useWindowDimensions();
  const qrSize = Math.round(Math.min(MAX_QR_SIZE, width * QR_WIDTH_RATIO, height * QR_HEIGHT_RATIO));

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
