import type { Urgency } from '@wimpel/domain/serving/buildBoard';
import type { Tone } from './theme';

export const TONE_BY_URGENCY: Record<Urgency, Tone> = { normal: 'blue', waiting: 'amber', late: 'red' };
