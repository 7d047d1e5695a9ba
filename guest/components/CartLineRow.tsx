import { LIMITS } from '@wimpel/domain/common/limits';
import { changeCartLine, type PricedCartLine } from '@wimpel/domain/guests/guestCart';
import { GUEST_LIMITS } from '@wimpel/domain/guests/guestLimits';
import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Chip } from '@/components/ui/Chip';
import { Input } from '@/components/ui/Input';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Stepper } from '@/components/ui/Stepper';
import { TextLink } from '@/components/ui/TextLink';
import { SPACING } from '@/constants/theme';
import { useFormatMoney } from '@/hooks/useLanguage';
import { useTexts } from '../hooks/useTexts';
import { updateCartLines } from '../stores/guestStore';

function NoteField({ line }: { line: PricedCartLine }): ReactElement {
  const texts = useTexts();
  const [isOpen, setIsOpen] = useState(line.note !== '');
  if (!isOpen) {
    return (
      <Row>
        <TextLink label={texts.addNote} onPress={() => setIsOpen(true)} />
      </Row>
    );
  }
  return (
    <Input
      aria-label={texts.formatNoteLabel(line.label)}
      placeholder={texts.notePlaceholder}
      autoFocus={line.note === ''}
      enterKeyHint="done"
      maxLength={LIMITS.noteLength}
      value={line.note}
      onChangeText={(note) => updateCartLines((lines) => changeCartLine(lines, line.articleId, { note }))}
    />
  );
}

export function CartLineRow({ line }: { line: PricedCartLine }): ReactElement {
  const texts = useTexts();
  const formatMoney = useFormatMoney();
  const { label, qty, unitCents, initialUnitCents, depositCents } = line;
  const setQty = (value: number): void =>
    updateCartLines((lines) => changeCartLine(lines, line.articleId, { qty: value }));

  if (!line.isAvailable) {
    return (
      <ListRow
        title={label}
        titleColor="muted"
        footnote={<Badge tone="red" label={texts.unavailable} />}
        trailing={<Chip label={texts.remove} onPress={() => setQty(0)} />}
      />
    );
  }

  const amounts = compact([
    formatMoney(qty * unitCents),
    depositCents > 0 && texts.formatIncludedDeposit(formatMoney(qty * depositCents)),
  ]);
  return (
    <Column role="group" aria-label={label} gap="none" style={styles.line}>
      <ListRow
        title={label}
        subtitle={amounts.join(' · ')}
        trailing={<Stepper name={label} value={qty} max={GUEST_LIMITS.quantity} onChange={setQty} />}
      />
      <Column>
        {unitCents !== initialUnitCents && (
          <Notice
            tone="amber"
            message={texts.formatPriceChange(formatMoney(initialUnitCents), formatMoney(unitCents))}
          />
        )}
        <NoteField line={line} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { paddingBottom: SPACING.md },
});
