import type { ReviewItem } from '@wimpel/domain/review/reviewItem';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { QueryBody } from '@/components/shell/QueryBody';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconCircle } from '@/components/ui/IconCircle';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { SectionListBody } from '@/components/ui/SectionListBody';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatMoment } from '@/hooks/cash/useFormatMoment';
import { useFestival, usePermission } from '@/hooks/festival/useFestivalView';
import { useGetUserName } from '@/hooks/festival/useGetUserName';
import { useReviewItems } from '@/hooks/review/useReviewItems';
import { useFormatMoney } from '@/hooks/useLanguage';
import { describeReviewItem } from './describeReviewItem';

function ReviewEntry({ item, onReviewed }: { item: ReviewItem; onReviewed: () => void }): ReactElement {
  const { t } = useTranslation();
  const formatMoment = useFormatMoment();
  const getUserName = useGetUserName();
  const { icon, tone, title, message, remedy } = describeReviewItem(item, t, useFormatMoney());
  const isAdmin = usePermission('administer');
  const reviewedButton = { label: t('review.markReviewed'), onPress: onReviewed };

  return (
    <Column style={styles.entry}>
      <ListRow
        title={title}
        subtitle={[formatMoment(item.occurredAt), ...item.userIds.map(getUserName)].join(' · ')}
        leading={<IconCircle icon={icon} tone={tone} />}
      />
      <Text style={styles.message}>{message}</Text>
      {remedy.isAdminOnly && !isAdmin ? (
        <Button variant="secondary" {...reviewedButton} />
      ) : (
        <ButtonRow
          secondary={reviewedButton}
          primary={{ label: remedy.label, onPress: () => router.navigate(remedy.href) }}
        />
      )}
    </Column>
  );
}

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useReviewItems();

  function renderItems(items: ReviewItem[]): ReactElement {
    if (items.length === 0)
      return (
        <EmptyState icon="checkmark-done" tone="green" title={t('review.empty')} message={t('review.emptyHint')} />
      );
    return (
      // The next item moves under the finger when one is reviewed.
      <DoubleTapGuard resetKey={items.length} style={styles.list}>
        <SectionListBody
          sections={items.map((item) => ({ key: item.key, items: [item] }))}
          getKey={(item) => item.key}
          renderRow={(item) => <ReviewEntry item={item} onReviewed={() => query.markReviewed(item.key)} />}
        />
      </DoubleTapGuard>
    );
  }

  return (
    <FestivalScreen title={t('review.title')} subtitle={useFestival().name}>
      <QueryBody query={query}>{renderItems}</QueryBody>
    </FestivalScreen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  entry: { paddingBottom: SPACING.md },
  message: { marginTop: -SPACING.xs, marginBottom: SPACING.xs },
});
