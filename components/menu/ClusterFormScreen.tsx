import type { Cluster } from '@wimpel/domain/menu/menuSettings';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FestivalScreen } from '@/components/shell/FestivalScreen';
import { FormBody } from '@/components/shell/FormBody';
import { goBack } from '@/components/shell/goBack';
import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/form/ChoiceField';
import { TextField } from '@/components/ui/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { useFestivalView, useMenu } from '@/hooks/festival/useFestivalView';
import { useClusterForm } from '@/hooks/menu/useClusterForm';
import { ArchiveButton } from './ArchiveButton';
import { MenuEntryGate } from './MenuEntryGate';

function ClusterEditor({ cluster }: { cluster: Cluster | undefined }): ReactElement {
  const { t } = useTranslation();
  const { categories } = useMenu();
  const form = useClusterForm(cluster, goBack);

  return (
    <FestivalScreen title={t(cluster ? 'menu.editCluster' : 'menu.newCluster')}>
      <FormBody form={form}>
        <Card>
          <TextField
            control={form.control}
            name="name"
            label={t('common.name')}
            placeholder={t('menu.clusterPlaceholder')}
          />
          <ChoiceField
            control={form.control}
            name="categoryId"
            label={t('menu.category')}
            options={categories.map(({ id, name }) => ({ value: id, label: name }))}
          />
        </Card>
        <Notice tone="blue" message={t('menu.clusterHint')} />
        {cluster && <ArchiveButton entry={cluster} />}
      </FormBody>
    </FestivalScreen>
  );
}

export function ClusterFormScreen(): ReactElement {
  const { clusterId } = useLocalSearchParams<{ clusterId: string }>();
  const cluster = useFestivalView((view) => view.settings.cluster[clusterId]);
  return (
    <MenuEntryGate type="cluster" id={clusterId}>
      <ClusterEditor cluster={cluster} />
    </MenuEntryGate>
  );
}
