import type { FestivalTemplate } from '@wimpel/domain/festivals/festival';
import { formatDateRange } from '@wimpel/domain/formatting/formatDates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { ListCard } from '@/components/ui/Card';
import { useFestivalList } from '@/hooks/festival/useFestivalList';
import { useLanguage } from '@/hooks/useLanguage';
import { useSession } from '@/hooks/useSession';
import { OptionRow } from './OptionRow';

interface TemplatePickerProps {
  value: FestivalTemplate | null;
  onChange: (template: FestivalTemplate | null) => void;
  /** Adds the option whose value is `null`. */
  offersEmptyMenu?: boolean;
}

export function TemplatePicker({ value, onChange, offersEmptyMenu }: TemplatePickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { festivalId } = useSession();
  const { data: festivals = [] } = useFestivalList();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sources = festivals.filter(({ id, roles }) => id !== festivalId && roles.includes('admin'));
  const selectedSource = sources.find(({ id }) => value?.type === 'copy' && id === value.sourceFestivalId);

  return (
    <>
      <ListCard>
        {offersEmptyMenu && (
          <OptionRow
            title={t('festivals.templates.empty')}
            subtitle={t('festivals.templates.emptyHint')}
            icon="create"
            isSelected={value === null}
            onPress={() => onChange(null)}
          />
        )}
        <OptionRow
          title={t('festivals.templates.starter')}
          subtitle={t('festivals.templates.starterHint')}
          icon="fast-food"
          isSelected={value?.type === 'starter'}
          onPress={() => onChange({ type: 'starter', language })}
        />
        {sources.length > 0 && (
          <OptionRow
            title={t('festivals.templates.copy')}
            subtitle={
              selectedSource
                ? t('festivals.templates.copyOf', { name: selectedSource.name })
                : t('festivals.templates.copyHint')
            }
            icon="copy"
            isSelected={value?.type === 'copy'}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListCard>
      {isSheetOpen && (
        <ActionSheet
          title={t('festivals.templates.copy')}
          subtitle={t('festivals.templates.copyHint')}
          actions={sources.map(({ id, name, startDate, endDate }) => ({
            key: id,
            label: name,
            description: formatDateRange(startDate, endDate, language),
            icon: 'flag',
            tone: 'gray',
            onPress: () => onChange({ type: 'copy', sourceFestivalId: id }),
          }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
