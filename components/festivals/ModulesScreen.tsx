import { moduleNameSchema, type ModuleName } from '@wimpel/domain/festivals/festival';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { ListCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useHasRoomForIcon } from '@/components/ui/useHasRoomForIcon';
import type { Tone } from '@/constants/theme';
import { useModuleSwitch } from '@/hooks/admin/useFestivalActions';
import { useFestival } from '@/hooks/festival/useFestivalView';

const APPEARANCE_BY_MODULE: Record<ModuleName, { icon: IconName; tone: Tone }> = {
  qr: { icon: 'qr-code', tone: 'violet' },
  stock: { icon: 'cube', tone: 'amber' },
  vouchers: { icon: 'ticket', tone: 'red' },
  fiscal: { icon: 'shield-checkmark', tone: 'blue' },
  printing: { icon: 'print', tone: 'sky' },
  deposit: { icon: 'beer', tone: 'green' },
};

function ModuleRow({ name }: { name: ModuleName }): ReactElement {
  const { t } = useTranslation();
  const [isEnabled, setIsEnabled] = useModuleSwitch(name);
  const hasRoomForIcon = useHasRoomForIcon();
  return (
    <SwitchRow
      title={t(`festivals.moduleNames.${name}`)}
      subtitle={t(`festivals.moduleHints.${name}`)}
      leading={hasRoomForIcon && <IconCircle {...APPEARANCE_BY_MODULE[name]} />}
      value={isEnabled}
      onChange={setIsEnabled}
    />
  );
}

export function ModulesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <FestivalScreen title={t('festivals.modules')} subtitle={useFestival().name}>
      <ScrollBody>
        <ListCard>
          {moduleNameSchema.options.map((name) => (
            <ModuleRow key={name} name={name} />
          ))}
        </ListCard>
        <Notice tone="blue" message={t('festivals.modulesHint')} />
      </ScrollBody>
    </FestivalScreen>
  );
}
