import type { NodeStatus } from '@wimpel/domain/nodes/nodes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { useDescribeContact } from '@/hooks/nodes/useDescribeContact';

interface NodeRowProps {
  node: NodeStatus;
  /** This phone works with the node. */
  isInUse: boolean;
  isHybrid: boolean;
}

export function NodeRow({ node, isInUse, isHybrid }: NodeRowProps): ReactElement {
  const { t } = useTranslation();
  const describeContact = useDescribeContact();
  const { kind, isReachable, lastContactAt, backlogCount } = node;
  const contactText = lastContactAt ? describeContact(lastContactAt).text : t('nodes.noContact');

  return (
    <ListRow
      title={t(`nodes.kinds.${kind}`)}
      subtitle={isInUse ? t('nodes.inUse') : contactText}
      leading={<IconCircle icon={kind === 'cloud' ? 'cloud' : 'laptop-outline'} tone={isReachable ? 'green' : 'red'} />}
      footnote={
        <>
          {isReachable ? (
            <Badge tone="green" icon="checkmark-circle" label={t('nodes.connected')} />
          ) : (
            <Badge tone="red" icon="alert-circle" label={t('nodes.unreachable')} />
          )}
          {backlogCount > 0 && <Badge tone="amber" icon="time" label={t('nodes.backlog', { count: backlogCount })} />}
          {isHybrid && isReachable && backlogCount === 0 && (
            <Badge tone="gray" icon="checkmark-done" label={t('nodes.noBacklog')} />
          )}
        </>
      }
    />
  );
}
