import type { Substance } from '@wimpel/domain/allergens/declaration';
import { SUBSTANCE_LABELS } from '@wimpel/domain/allergens/substanceLabels';
import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Layout';
import { useLanguage } from '@/hooks/useLanguage';

interface SubstanceChipsProps<Value extends Substance> {
  label: string;
  options: readonly Value[];
  /** May hold values of other groups, which `onChange` keeps. */
  values: Value[];
  onChange: (values: Value[]) => void;
}

export function SubstanceChips<Value extends Substance>({
  label,
  options,
  values,
  onChange,
}: SubstanceChipsProps<Value>): ReactElement {
  const language = useLanguage();
  return (
    <Field label={label}>
      <Row wraps role="group" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option}
            role="checkbox"
            label={SUBSTANCE_LABELS[option][language]}
            isSelected={values.includes(option)}
            onPress={() => onChange(xor(values, [option]))}
          />
        ))}
      </Row>
    </Field>
  );
}
