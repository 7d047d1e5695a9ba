import { nodeKindSchema } from '@wimpel/domain/nodes/nodes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/Field';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { GuestNodeChoice } from '@/hooks/guests/useGuestNode';
import { formatNodeAddress } from '@/utils/formatNodeAddress';

/** Shows which node a QR code points to, and what guests need in order to reach it. */
export function GuestNodeField({ node }: { node: GuestNodeChoice }): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={t('guests.linkTarget')} hint={t(`guests.nodeHints.${node.kind}`)}>
      {node.hasAlternative && (
        <SegmentedControl
          options={nodeKindSchema.options.map((value) => ({ value, label: t(`guests.nodeKinds.${value}`) }))}
          value={node.kind}
          onChange={node.selectKind}
        />
      )}
      <ListRow
        title={t(`guests.nodeKinds.${node.kind}`)}
        subtitle={formatNodeAddress(node.url)}
        leading={<IconCircle icon={node.kind === 'cloud' ? 'cloud' : 'wifi'} tone="sky" />}
      />
    </Field>
  );
}
