import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { BAR_MAX_SCALE, SPACING } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';
import { openMenu } from '../hooks/useRoute';
import { useTexts } from '../hooks/useTexts';
import { ContentColumn } from './ContentColumn';

/** The header of the cart and of an order. It leads back to the menu. */
export function BackHeader({ subtitle }: { subtitle: string }): ReactElement {
  const texts = useTexts();
  const styles = useStyles();
  return (
    <View role="banner" style={styles.header}>
      <ContentColumn>
        <Row gap="none" style={styles.row}>
          <IconButton icon="arrow-back" tone="plain" label={texts.toMenu} onPress={openMenu} />
          <Column fills gap="none">
            <Text role="heading" variant="title" maxScale={BAR_MAX_SCALE}>
              {texts.cartTitle}
            </Text>
            <Text variant="caption" color="muted" maxScale={BAR_MAX_SCALE}>
              {subtitle}
            </Text>
          </Column>
        </Row>
      </ContentColumn>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: {
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  row: { marginLeft: -SPACING.md },
}));
