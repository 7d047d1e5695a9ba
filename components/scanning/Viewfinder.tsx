import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { BRAND, DARK_PALETTE, RADIUS } from '@/constants/theme';
import { useAppContext } from '@/contexts/AppContext';

interface ViewfinderProps {
  isBusy: boolean;
  onScan: (text: string) => void;
}

export function Viewfinder({ isBusy, onScan }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { QrCamera, openSystemSettings } = useAppContext().adapters;
  const [isDenied, setIsDenied] = useState(false);

  return (
    <>
      <View style={[styles.camera, isDenied && styles.hidden]}>
        <QrCamera onScan={onScan} onDeniedChange={setIsDenied} />
        <View style={styles.frame}>
          {isBusy && <ActivityIndicator aria-label={t('common.loading')} size="large" color={BRAND.onPrimary} />}
        </View>
      </View>
      {isDenied && <Notice tone="amber" message={t('scanner.denied')} />}
      {isDenied && <Button variant="secondary" label={t('common.openSettings')} onPress={openSystemSettings} />}
    </>
  );
}

const styles = StyleSheet.create({
  camera: {
    height: 240,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: DARK_PALETTE.inset,
    overflow: 'hidden',
  },
  hidden: { display: 'none' },
  frame: {
    width: 170,
    height: 170,
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: BRAND.onPrimary,
    borderRadius: RADIUS.sheet,
  },
});
