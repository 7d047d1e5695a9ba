import { getRegisterSerial } from '@wimpel/domain/fiscal/registerSerial';
import type { FiscalRegister, RegisterList } from '@wimpel/domain/fiscal/signatureReport';
import { getRegisterCode } from '@wimpel/domain/registers/registerState';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { QueryBody } from '@/components/shell/QueryBody';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionListBody } from '@/components/ui/SectionListBody';
import { Text } from '@/components/ui/Text';
import { useFormatMoment } from '@/hooks/cash/useFormatMoment';
import { useFestival } from '@/hooks/festival/useFestivalView';
import { useGetUserName } from '@/hooks/festival/useGetUserName';
import { useRegisterList, useShareRegisterList } from '@/hooks/fiscal/useFiscalSettings';
import { FiscalValues } from './FiscalValues';

function RegisterRow({ registerId, userId, firstUsedAt }: FiscalRegister): ReactElement {
  const { t } = useTranslation();
  const getUserName = useGetUserName();
  const formatMoment = useFormatMoment();
  return (
    <ListRow
      title={`${t('cash.register', { code: getRegisterCode(registerId) })} · ${getUserName(userId)}`}
      subtitle={t('cash.since', { time: formatMoment(firstUsedAt) })}
      leading={<IconCircle icon={userId ? 'phone-portrait' : 'qr-code'} tone="violet" />}
      footnote={
        <Text selectable variant="caption" weight="medium" maxScale={1.4} android_hyphenationFrequency="none">
          {getRegisterSerial(registerId)}
        </Text>
      }
    />
  );
}

function Registers({ list }: { list: RegisterList }): ReactElement {
  const { t } = useTranslation();
  const shareList = useShareRegisterList(list);
  const moduleRows = list.tseSerials.map((serial) => ({ label: t('fiscal.tseSerial'), amount: serial }));
  if (list.registers.length === 0) {
    return <EmptyState icon="phone-portrait" title={t('fiscal.noRegisters')} message={t('fiscal.noRegistersHint')} />;
  }
  return (
    <SectionListBody
      sections={[{ key: 'registers', items: list.registers }]}
      getKey={(register) => register.registerId}
      renderRow={(register) => <RegisterRow {...register} />}
      header={
        <>
          <Notice tone="blue" message={t('fiscal.reportingDuty')} />
          {moduleRows.length > 0 && (
            <Card>
              <FiscalValues rows={moduleRows} />
            </Card>
          )}
        </>
      }
      footer={<Button icon="share-outline" label={t('fiscal.shareRegisters')} onPress={shareList} />}
    />
  );
}

export function RegisterListScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useRegisterList();
  return (
    <FestivalScreen title={t('fiscal.registers')} subtitle={useFestival().name}>
      <QueryBody query={query}>{(list) => <Registers list={list} />}</QueryBody>
    </FestivalScreen>
  );
}
