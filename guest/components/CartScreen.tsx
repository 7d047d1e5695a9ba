import { LIMITS } from '@wimpel/domain/common/limits';
import { calculateCartTotal, parseTableNo } from '@wimpel/domain/guests/guestCart';
import type { GuestMenu } from '@wimpel/domain/guests/guestMenu';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { EmptyCard } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import { useSubmitOrder } from '../hooks/guestQueries';
import { usePricedCart } from '../hooks/usePricedCart';
import { openMenu } from '../hooks/useRoute';
import { describeError, useTexts } from '../hooks/useTexts';
import { useGuestStore } from '../stores/guestStore';
import { BackHeader } from './BackHeader';
import { CartLineRow } from './CartLineRow';
import { Page } from './Page';
import { TotalRow } from './TotalRow';

export function CartScreen({ menu }: { menu: GuestMenu }): ReactElement {
  const texts = useTexts();
  const cartLines = usePricedCart(menu);
  const { tableText, cartToken } = useGuestStore();
  const submission = useSubmitOrder();
  const tableInput = useRef<TextInput>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const tableNo = parseTableNo(tableText);
  const isTableInvalid = wasSubmitted && tableNo === null;
  const hasUnavailableLine = cartLines.some((line) => !line.isAvailable);
  const header = <BackHeader subtitle={menu.festivalName} />;

  function submitCart(): void {
    setWasSubmitted(true);
    if (tableNo === null) return tableInput.current?.focus();
    const lines = cartLines.map(({ articleId, qty, note, unitCents }) => ({
      articleId,
      qty,
      note,
      expectedUnitCents: unitCents,
    }));
    submission.mutate({ token: cartToken, request: { tableNo, lines } });
  }

  if (cartLines.length === 0) {
    return (
      <Page header={header} legalLinks={menu.legalLinks}>
        <EmptyCard
          icon="cart"
          title={texts.emptyCartTitle}
          message={texts.emptyCartMessage}
          action={{ label: texts.toMenu, onPress: openMenu }}
        />
      </Page>
    );
  }

  const errorMessage = hasUnavailableLine
    ? texts.errors.unavailable
    : submission.error && describeError(submission.error, texts);
  const footer = (
    <>
      {errorMessage && <Notice tone="red" message={errorMessage} />}
      <TotalRow label={texts.total} cents={calculateCartTotal(cartLines)} />
      <Button
        variant="confirm"
        label={texts.submit}
        maxScale={1.2}
        isDisabled={hasUnavailableLine}
        isLoading={submission.isPending}
        onPress={submitCart}
      />
    </>
  );

  return (
    <Page header={header} footer={footer} legalLinks={menu.legalLinks}>
      <ListCard>
        {cartLines.map((line) => (
          <CartLineRow key={line.articleId} line={line} />
        ))}
      </ListCard>
      <Card>
        <Field
          label={texts.tableNumber}
          hint={texts.tableHint}
          error={isTableInvalid ? texts.formatTableError(LIMITS.tableNo) : undefined}
        >
          <Input
            ref={tableInput}
            aria-label={texts.tableNumber}
            inputMode="numeric"
            isInvalid={isTableInvalid}
            value={tableText}
            onChangeText={(text) => useGuestStore.setState({ tableText: text })}
          />
        </Field>
      </Card>
      <Notice tone="blue" message={texts.paymentHint} />
    </Page>
  );
}
