import type { TableCard } from '@wimpel/domain/guests/tableCards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Pennants } from '@/components/ui/Pennants';
import { QrCode } from '@/components/ui/QrCode';
import { Text } from '@/components/ui/Text';
import { BRAND, LIGHT_PALETTE, RADIUS, SPACING } from '@/constants/theme';
import { ThemeContextProvider } from '@/contexts/ThemeContext';

interface TableCardPreviewProps {
  card: TableCard;
  isPortrait: boolean;
}

/** Drawn like paper: light in both themes, and at one text size. */
export function TableCardPreview({ card, isPortrait }: TableCardPreviewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ThemeContextProvider isDark={false} appTextScale={1}>
      <Card
        accessible
        role="figure"
        aria-label={t('guests.preview')}
        style={[styles.paper, isPortrait && styles.portrait]}
      >
        <Pennants pennantWidth={24} colors={BRAND.pennantsOnCard} stringColor={LIGHT_PALETTE.muted} />
        <View style={[styles.content, !isPortrait && styles.sideBySide]}>
          <Column gap="none" align="center">
            <Text variant="heading" color="muted" maxScale={1}>
              {card.tableLabel}
            </Text>
            <Text variant="display" color="blue" style={styles.number}>
              {card.tableNo}
            </Text>
          </Column>
          {card.url !== null && (
            <View style={styles.code}>
              <QrCode value={card.url} label={t('common.table', { tableNo: card.tableNo })} size={100} />
              <Text variant="badge" align="center" maxScale={1}>
                {card.instructions.join('\n')}
              </Text>
            </View>
          )}
        </View>
        <Text variant="badge" weight="regular" color="muted" align="center" maxScale={1}>
          {card.festivalName} · {card.clubName}
        </Text>
      </Card>
    </ThemeContextProvider>
  );
}

const styles = StyleSheet.create({
  paper: { width: '100%', maxWidth: 380, alignSelf: 'center', gap: 0, padding: SPACING.md, borderRadius: RADIUS.input },
  portrait: { maxWidth: 240 },
  content: { minHeight: 160, alignItems: 'center', justifyContent: 'space-evenly', marginBottom: SPACING.md },
  sideBySide: { flexDirection: 'row' },
  number: { fontSize: 64, lineHeight: 72 },
  code: { width: 136 },
});
