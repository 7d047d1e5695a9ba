import type { SignatureSummary } from '@wimpel/domain/fiscal/signatureReport';
import { hasSigningPeriods } from '@wimpel/domain/fiscal/signingPeriods';
import { formatInteger } from '@wimpel/domain/formatting/formatMoney';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { QueryBody } from '@/components/shell/QueryBody';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { EmptyState } from '@/components/ui/EmptyState';
import { FigureCard } from '@/components/ui/FigureCard';
import { Notice } from '@/components/ui/Notice';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import { useFestival } from '@/hooks/festival/useFestivalView';
import { useSignatureSummary } from '@/hooks/fiscal/useSignatureReport';
import { useLanguage } from '@/hooks/useLanguage';
import { AffectedReceiptList } from './AffectedReceiptList';
import { OutageCauseSheet } from './OutageCauseSheet';
import { OutageList } from './OutageList';

const TABS = ['unsigned', 'signedLate', 'outages'] as const;

function SummaryHeader({ signedCount, signedLateCount, unsignedCount, isModuleDown }: SignatureSummary): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <>
      {isModuleDown && <Notice tone="red" message={t('fiscal.moduleDownHint')} />}
      <FigureCard
        variant={unsignedCount === 0 ? 'confirm' : 'primary'}
        label={t('fiscal.signedOnTime')}
        value={formatInteger(signedCount, language)}
        details={[
          { label: t('fiscal.statuses.signedLate'), value: formatInteger(signedLateCount, language) },
          { label: t('fiscal.statuses.unsigned'), value: formatInteger(unsignedCount, language) },
        ]}
      />
    </>
  );
}

function SignatureReport({ summary }: { summary: SignatureSummary }): ReactElement {
  const { t } = useTranslation();
  const { unsignedCount, signedLateCount, unexplainedCount } = summary;
  const [tab, setTab] = useState<(typeof TABS)[number]>(
    unsignedCount === 0 && signedLateCount > 0 ? 'signedLate' : 'unsigned',
  );
  const [isRecordingCause, setIsRecordingCause] = useState(false);
  const needsCause = tab === 'unsigned' && unsignedCount > 0 && unexplainedCount > 0;

  return (
    <>
      <View role="radiogroup" style={styles.tabs}>
        <ChipScroller>
          {TABS.map((name) => (
            <Chip
              key={name}
              role="radio"
              label={t(`fiscal.tabs.${name}`)}
              isSelected={name === tab}
              onPress={() => setTab(name)}
            />
          ))}
        </ChipScroller>
      </View>
      {tab === 'outages' ? (
        <OutageList />
      ) : (
        <AffectedReceiptList
          key={tab}
          status={tab}
          receiptCount={tab === 'unsigned' ? unsignedCount : signedLateCount}
          header={<SummaryHeader {...summary} />}
          footer={
            needsCause && (
              <Button icon="create" label={t('fiscal.recordCause')} onPress={() => setIsRecordingCause(true)} />
            )
          }
        />
      )}
      {isRecordingCause && <OutageCauseSheet onClose={() => setIsRecordingCause(false)} />}
    </>
  );
}

export function SignaturesScreen(): ReactElement {
  const { t } = useTranslation();
  const festival = useFestival();
  const query = useSignatureSummary();
  return (
    <FestivalScreen title={t('fiscal.signatures')} subtitle={festival.name}>
      {hasSigningPeriods(festival) ? (
        <QueryBody query={query}>{(summary) => <SignatureReport summary={summary} />}</QueryBody>
      ) : (
        <EmptyState
          icon="shield-outline"
          tone="gray"
          title={t('fiscal.neverOn')}
          message={t('fiscal.neverOnHint')}
          action={{ label: t('fiscal.steps.setUp'), onPress: () => router.navigate('/admin/fiscal') }}
        />
      )}
    </FestivalScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingTop: SPACING.sm },
});
