import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { TextField } from '@/components/ui/form/TextField';
import type { InputProps } from '@/components/ui/Input';
import { Column } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { Viewfinder } from './Viewfinder';

const MODES = ['scan', 'type'] as const;
/** The camera reports a code many times per second while it is in view. */
const REPEAT_INTERVAL_MS = 3000;

const codeFormSchema = z.object({ text: z.string().trim().min(1).max(2000) });

interface CodeScannerProps {
  /** Says where to find the code. */
  hint: string;
  /** The label of the field for typing the code. */
  label: string;
  inputProps?: InputProps;
  /** Receives the scanned or typed text. A failure is shown, and scanning goes on. */
  onSubmit: (text: string) => unknown;
}

/** Scans a QR code, with typing as the alternative. */
export function CodeScanner({ hint, label, inputProps, onSubmit }: CodeScannerProps): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [mode, setMode] = useState<(typeof MODES)[number]>('scan');
  const lastScan = useRef({ text: '', timeMs: 0 });
  const form = useSchemaForm({
    schema: codeFormSchema,
    defaultValues: { text: '' },
    onSubmit: ({ text }) => onSubmit(text),
  });

  function handleScan(text: string): void {
    const isRepeat = text === lastScan.current.text && Date.now() - lastScan.current.timeMs < REPEAT_INTERVAL_MS;
    lastScan.current = { text, timeMs: Date.now() };
    if (isRepeat) return;
    form.setValue('text', text);
    form.submit();
  }

  function selectMode(selected: typeof mode): void {
    form.reset();
    setMode(selected);
  }

  return (
    <Column gap="md">
      <SegmentedControl
        options={MODES.map((value) => ({ value, label: t(`scanner.modes.${value}`) }))}
        value={mode}
        onChange={selectMode}
      />
      {mode === 'scan' ? (
        <>
          {isFocused && <Viewfinder isBusy={form.isSubmitting} onScan={handleScan} />}
          <Text color="muted" align="center">
            {hint}
          </Text>
        </>
      ) : (
        <TextField
          autoFocus
          control={form.control}
          name="text"
          label={label}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={form.submit}
          {...inputProps}
        />
      )}
      <ErrorNotice error={form.submitError} />
      {mode === 'type' && <Button label={t('common.continue')} isLoading={form.isSubmitting} onPress={form.submit} />}
    </Column>
  );
}
