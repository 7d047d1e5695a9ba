import type { Printer } from '@wimpel/domain/printing/printer';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DeleteSheet } from '@/components/shell/DeleteSheet';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { FormBody } from '@/components/shell/FormBody';
import { goBack } from '@/components/shell/goBack';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/form/TextField';
import { useMenu } from '@/hooks/festival/useFestivalView';
import { useArchivePrinter, usePrinterForm } from '@/hooks/printing/usePrinterForm';
import { CategoriesField } from './CategoriesField';
import { PaperFields } from './PaperFields';

export function PrinterFormScreen({ printer }: { printer?: Printer }): ReactElement {
  const { t } = useTranslation();
  const form = usePrinterForm(printer, goBack);
  const { control } = form;
  const { categories } = useMenu();
  const categoryIds = useWatch({ control, name: 'categoryIds' });
  const selectedCategories = categories.filter(({ id }) => categoryIds.includes(id));
  const archivePrinter = useArchivePrinter();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <FestivalScreen title={t(printer ? 'printing.edit' : 'printing.add')} subtitle={printer?.name}>
      <FormBody form={form}>
        <Card>
          <TextField
            control={control}
            name="name"
            label={t('common.name')}
            placeholder={t('printing.form.namePlaceholder')}
          />
          <TextField
            control={control}
            name="host"
            label={t('printing.form.host')}
            hint={t('printing.form.hostHint')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <TextField
            control={control}
            name="port"
            label={t('printing.form.port')}
            hint={t('printing.form.portHint')}
            inputMode="numeric"
          />
        </Card>
        {categories.length > 0 && (
          <Card>
            <CategoriesField
              control={control}
              name="categoryIds"
              categories={categories}
              label={t('printing.form.categories')}
              hint={t('printing.form.categoriesHint')}
            />
            {selectedCategories.length > 0 && (
              <CategoriesField
                control={control}
                name="paperOnlyCategoryIds"
                categories={selectedCategories}
                label={t('printing.form.paperOnly')}
                hint={t('printing.form.paperOnlyHint')}
              />
            )}
          </Card>
        )}
        <PaperFields control={control} />
        {printer && (
          <Button
            variant="destructive"
            icon="trash-outline"
            label={t('common.delete')}
            onPress={() => setIsDeleting(true)}
          />
        )}
      </FormBody>
      {printer && isDeleting && (
        <DeleteSheet
          name={printer.name}
          message={t('printing.deleteMessage')}
          onDelete={() => archivePrinter(printer.id).then(goBack)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FestivalScreen>
  );
}
