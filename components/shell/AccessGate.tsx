import type { Permission } from '@wimpel/domain/accounts/permissions';
import type { ModuleName } from '@wimpel/domain/festivals/festival';
import { isModuleEnabled } from '@wimpel/domain/festivals/modules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFestival, usePermission } from '@/hooks/festival/useFestivalView';
import { FestivalScreen } from './FestivalScreen';

interface AccessGateProps {
  permission: Permission;
  module?: ModuleName;
  children: ReactNode;
}

/** Wraps every route of a festival, so that a deep link shows no screen that the role or modules hide. */
export function AccessGate({ permission, module, children }: AccessGateProps): ReactNode {
  const { t } = useTranslation();
  const festival = useFestival();
  const isPermitted = usePermission(permission);
  if (isPermitted && isModuleEnabled(festival, module)) return children;

  return (
    <FestivalScreen title={festival.name}>
      <EmptyState
        icon={isPermitted ? 'toggle' : 'lock-closed'}
        tone="gray"
        title={t(isPermitted ? 'common.switchedOff' : 'common.notPermitted')}
        message={t(isPermitted ? 'errors.moduleDisabled' : 'errors.forbidden')}
        action={{ label: t('common.toStart'), onPress: () => router.replace('/') }}
      />
    </FestivalScreen>
  );
}
