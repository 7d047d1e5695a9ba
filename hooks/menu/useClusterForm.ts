import { clusterRequestSchema, type Cluster, type ClusterRequest } from '@wimpel/domain/menu/menuSettings';
import type { z } from 'zod';
import { useMenu } from '@/hooks/festival/useFestivalView';
import { useSaveSettings } from '@/hooks/festival/useSaveSettings';
import { useNewId } from '@/hooks/useNewId';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import * as menuApi from '@/services/api/menuApi';

export function useClusterForm(
  cluster: Cluster | undefined,
  onSaved: () => void,
): SchemaForm<z.input<typeof clusterRequestSchema>, ClusterRequest> {
  const newId = useNewId();
  const [firstCategory] = useMenu().categories;
  const saveCluster = useSaveSettings(menuApi.saveCluster);
  return useSchemaForm({
    schema: clusterRequestSchema,
    defaultValues: {
      name: cluster?.name ?? '',
      categoryId: cluster?.categoryId ?? firstCategory?.id,
      expectedUpdatedAt: cluster?.updatedAt ?? null,
    },
    onSubmit: (request) => saveCluster(cluster?.id ?? newId, request),
    onSuccess: onSaved,
  });
}
