import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { LIGHT_PALETTE, RADIUS, SPACING } from '@/constants/theme';

interface QrCodeProps {
  value: string;
  label: string;
  size?: number;
}

/** Dark on light in both themes, because some scanners cannot read an inverted code. */
export function QrCode({ value, label, size = 208 }: QrCodeProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <QRCode value={value} size={size} color={LIGHT_PALETTE.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: {
    alignSelf: 'center',
    padding: SPACING.gutter,
    borderRadius: RADIUS.card,
    backgroundColor: LIGHT_PALETTE.card,
  },
});
