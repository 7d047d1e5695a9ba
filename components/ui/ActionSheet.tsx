import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  /** Needed only if labels can repeat. */
  key?: string;
  label: string;
  description?: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: SheetAction[];
  /** Also called before the chosen action. */
  onClose: () => void;
}

export function ActionSheet({ title, subtitle, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <View>
        {actions.map(({ key, label, description, icon, tone, onPress }) => (
          <ListRow
            key={key ?? label}
            title={label}
            subtitle={description}
            leading={<IconCircle icon={icon} tone={tone} />}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
