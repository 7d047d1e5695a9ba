import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import type { Tone } from '@/constants/theme';

interface LinkRowProps {
  title: string;
  summary?: string;
  icon: IconName;
  tone: Tone;
  href: Href;
}

/** A menu row that leads to another screen. */
export function LinkRow({ title, summary, icon, tone, href }: LinkRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={summary}
      leading={<IconCircle icon={icon} tone={tone} />}
      onPress={() => router.navigate(href)}
    />
  );
}
