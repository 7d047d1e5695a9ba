import type { BoardGroup } from '@wimpel/domain/serving/buildBoard';
import { sumNeeded, type NeededArticle } from '@wimpel/domain/serving/sumNeeded';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card, DividedList } from '@/components/ui/Card';
import { FoodIcon } from '@/components/ui/FoodIcon';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useBottomInset } from '@/components/ui/useBottomInset';
import { SPACING } from '@/constants/theme';
import { useMenu } from '@/hooks/festival/useFestivalView';

function NeededRow({ articleId, name, qty, takeAwayQty, qtyByNote }: NeededArticle): ReactElement {
  const { t } = useTranslation();
  const item = useMenu().itemsById[articleId];
  const details = [...qtyByNote].map(([note, noteQty]) => `${noteQty}× ${note}`);
  if (takeAwayQty > 0) details.push(`${takeAwayQty}× ${t('ordering.takeAway')}`);

  return (
    <View accessible role="listitem" aria-label={[`${name}: ${qty}`, ...details].join(', ')}>
      <ListRow
        title={name}
        subtitle={details.join(' · ')}
        leading={
          <FoodIcon icon={item?.article.icon ?? 'silverware-fork-knife'} tone={item?.category.color ?? 'gray'} />
        }
        trailing={<Text variant="amountLarge">{qty}</Text>}
      />
    </View>
  );
}

export function NeededList({ board }: { board: BoardGroup[] }): ReactElement {
  const { t } = useTranslation();
  const articles = sumNeeded(board);
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: SPACING.gutter + useBottomInset() }]}>
      <Card style={styles.card}>
        <View>
          <Text role="heading" variant="title">
            {t('counter.needed')}
          </Text>
          <Text variant="caption" color="muted">
            {t('counter.neededHint')}
          </Text>
        </View>
        <DividedList role="list" aria-label={t('counter.needed')}>
          {articles.map((article) => (
            <NeededRow key={article.articleId} {...article} />
          ))}
          {articles.length === 0 && (
            <ListRow title={t('counter.nothingNeeded')} leading={<IconCircle icon="checkmark-done" tone="green" />} />
          )}
        </DividedList>
        <Button
          variant="secondary"
          icon="ban"
          label={t('counter.markSoldOut')}
          onPress={() => router.navigate('/sold-out')}
          style={styles.button}
        />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
  card: { flexGrow: 1, gap: SPACING.xs },
  button: { marginTop: 'auto' },
});
