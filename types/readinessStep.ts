import type Ionicons from '@expo/vector-icons/Ionicons';
import type { Href } from 'expo-router';

/** One step of the checklist on the admin's home screen. */
export interface ReadinessStep {
  title: string;
  hint: string;
  icon: keyof typeof Ionicons.glyphMap;
  href: Href;
  isDone: boolean;
}
