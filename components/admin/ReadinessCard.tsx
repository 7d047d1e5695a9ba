import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinkRow } from '@/components/shell/LinkRow';
import { Card, DividedList } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { BAR_MAX_SCALE, BRAND, RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/contexts/ThemeContext';
import { useReadinessSteps } from '@/hooks/admin/useReadinessSteps';
import type { ReadinessStep } from '@/types/readinessStep';

function NextStep({ step }: { step: ReadinessStep }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable onPress={() => router.navigate(step.href)} style={styles.nextStep}>
      <Icon name={step.icon} size={24} color="blue" />
      <Column fills gap="none">
        <Text variant="strong" color="blue" maxScale={BAR_MAX_SCALE}>
          {t('admin.nextStep', { title: step.title })}
        </Text>
        <Text variant="caption" color="blue" maxScale={BAR_MAX_SCALE}>
          {step.hint}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={18} color="blue" />
    </Touchable>
  );
}

function StepRow({ step }: { step: ReadinessStep }): ReactElement {
  const { t } = useTranslation();
  if (step.isDone) return <LinkRow {...step} summary={t('admin.stepDone')} icon="checkmark" tone="green" />;
  return <LinkRow {...step} summary={step.hint} tone="blue" />;
}

/** Shows the progress and the next step. Its header expands to all steps. */
export function ReadinessCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const steps = useReadinessSteps();
  const [isExpanded, setIsExpanded] = useState(false);
  const doneCount = steps.filter((step) => step.isDone).length;
  const nextStep = steps.find((step) => !step.isDone);

  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={isExpanded} hitSlop={SPACING.sm} onPress={() => setIsExpanded(!isExpanded)}>
        <Row wraps justify="space-between">
          <Text variant="heading">{t('admin.readiness')}</Text>
          <Row gap="xs">
            <Text variant="caption" color="muted">
              {t('common.countOf', { value: doneCount, max: steps.length })}
            </Text>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="muted" />
          </Row>
        </Row>
        <View style={styles.progress}>
          <ProgressBar ratio={doneCount / steps.length} color={BRAND.confirm} />
        </View>
      </Touchable>
      {isExpanded ? (
        <DividedList>
          {steps.map((step) => (
            <StepRow key={step.title} step={step} />
          ))}
        </DividedList>
      ) : (
        nextStep && <NextStep step={nextStep} />
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: 10 },
  progress: { marginTop: 10 },
  nextStep: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.tones.blue.tint,
  },
}));
