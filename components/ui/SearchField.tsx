import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Input
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" size={20} color="muted" />}
      trailing={
        value !== '' && (
          <IconButton icon="close" tone="plain" label={t('common.clearSearch')} onPress={() => onChange('')} />
        )
      }
    />
  );
}
