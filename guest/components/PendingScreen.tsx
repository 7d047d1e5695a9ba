import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyCard } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { RADIUS } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';
import { describeError, useTexts } from '../hooks/useTexts';
import { getRefusalCode } from '../services/guestApi';
import { FestivalHeader } from './FestivalHeader';
import { Page } from './Page';

const SKELETON_HEIGHTS = [40, 88, 88, 88, 88];

interface PendingProps {
  /** `null` while loading. */
  error: Error | null;
  onRetry: () => void;
}

/** A skeleton, or the reason why nothing could be loaded. */
export function PendingContent({ error, onRetry }: PendingProps): ReactElement {
  const { t } = useTranslation();
  const texts = useTexts();
  const styles = useStyles();
  const code = getRefusalCode(error);

  if (code === 'notFound' || code === 'invalidInput') {
    return <EmptyCard icon="qr-code" tone="gray" title={texts.unknownLinkTitle} message={texts.unknownLinkMessage} />;
  }
  if (error) {
    return (
      <EmptyCard
        icon={code ? 'alert-circle' : 'cloud-offline'}
        tone="amber"
        title={t('common.loadFailed')}
        message={describeError(error, texts)}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    );
  }
  return (
    <Column gap="md" role="progressbar" aria-label={t('common.loading')}>
      {SKELETON_HEIGHTS.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Column>
  );
}

export function PendingScreen(props: PendingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Page header={<FestivalHeader title={t('common.appName')} />}>
      <PendingContent {...props} />
    </Page>
  );
}

const useStyles = createStyles((colors) => ({
  block: { borderRadius: RADIUS.card, backgroundColor: colors.border },
}));
