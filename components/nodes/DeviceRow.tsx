import type { DeviceContact } from '@wimpel/domain/nodes/nodes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { useAppContext } from '@/contexts/AppContext';
import { useGetUserName } from '@/hooks/festival/useGetUserName';
import { useDescribeContact } from '@/hooks/nodes/useDescribeContact';

export function DeviceRow({ deviceId, userId, lastContactAt }: DeviceContact): ReactElement {
  const { t } = useTranslation();
  const { registers } = useAppContext().client;
  const getUserName = useGetUserName();
  const describeContact = useDescribeContact();
  const name = getUserName(userId);
  const { text, isRecent } = describeContact(lastContactAt);

  return (
    <ListRow
      title={deviceId === registers.deviceId ? t('nodes.ownDevice', { name }) : name}
      subtitle={text}
      leading={<IconCircle icon="phone-portrait-outline" tone={isRecent ? 'blue' : 'gray'} />}
      trailing={
        <Badge tone={isRecent ? 'green' : 'amber'} label={t(isRecent ? 'nodes.online' : 'sync.statuses.offline')} />
      }
    />
  );
}
