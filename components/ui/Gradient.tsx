import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { GRADIENTS } from '@/constants/theme';

interface GradientProps extends ViewProps {
  variant: keyof typeof GRADIENTS;
}

export function Gradient({ variant, ...props }: GradientProps): ReactElement {
  return <LinearGradient colors={GRADIENTS[variant]} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} {...props} />;
}
