import type { Category } from '@wimpel/domain/menu/menuSettings';
import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Chip } from '@/components/ui/Chip';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Row } from '@/components/ui/Layout';
import type { PrinterForm } from '@/hooks/printing/usePrinterForm';

interface CategoriesFieldProps extends FieldProps, Pick<PrinterForm, 'control'> {
  name: 'categoryIds' | 'paperOnlyCategoryIds';
  categories: Category[];
}

export function CategoriesField({ control, name, categories, ...fieldProps }: CategoriesFieldProps): ReactElement {
  const { field } = useController({ control, name });
  return (
    <Field {...fieldProps}>
      <Row wraps role="group" aria-label={fieldProps.label}>
        {categories.map((category) => (
          <Chip
            key={category.id}
            role="checkbox"
            label={category.name}
            isSelected={field.value.includes(category.id)}
            onPress={() => field.onChange(xor(field.value, [category.id]))}
          />
        ))}
      </Row>
    </Field>
  );
}
