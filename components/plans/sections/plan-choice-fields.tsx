import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { OptionCard } from '@/components/ui/option-card';
import { SectionTitle } from '@/components/ui/section-title';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { GOAL_LABELS, LEVEL_LABELS } from '@/domain/plans/labels';
import { PLAN_GOALS, PLAN_LEVELS, type PlanGoal, type PlanLevel } from '@/domain/plans/plan';
import { useFormatter } from '@/hooks/use-formatter';

import type { NewPlanState } from '../use-new-plan';

const GOAL_OPTIONS: Record<PlanGoal, { subtitle: string; icon: IconName }> = {
  weight_loss: { subtitle: 'Longer, steady walks', icon: 'flame-outline' },
  fitness: { subtitle: 'Two brisk days a week', icon: 'pulse-outline' },
  maintenance: { subtitle: 'Shorter walks to stay active', icon: 'leaf-outline' },
};

const LEVEL_DESCRIPTIONS: Record<PlanLevel, string> = {
  1: "I'm new to walking, or coming back after a break.",
  2: 'I walk now and then, at a relaxed pace.',
  3: 'I walk on most days, and half an hour feels fine.',
  4: 'I walk every day and enjoy a brisk pace.',
  5: 'Long, fast walks are already part of my week.',
};

const LEVEL_OPTIONS = PLAN_LEVELS.map((level) => ({ value: level, label: String(level) }));

export function PlanChoiceFields({ newPlan }: { newPlan: NewPlanState }): ReactElement {
  const { choice, setChoice } = newPlan;
  return (
    <>
      <SectionTitle title="Your goal" />
      <View role="radiogroup" aria-label="Your goal" className="gap-2">
        {PLAN_GOALS.map((goal) => (
          <OptionCard
            key={goal}
            title={GOAL_LABELS[goal]}
            {...GOAL_OPTIONS[goal]}
            isSelected={goal === choice.goal}
            onPress={() => setChoice({ ...choice, goal })}
          />
        ))}
      </View>
      <SectionTitle title="Your fitness level" />
      <LevelCard newPlan={newPlan} />
      <Text variant="caption" color="muted">
        Unsure about your health? Ask a doctor first.
      </Text>
    </>
  );
}

function LevelCard({ newPlan }: { newPlan: NewPlanState }): ReactElement {
  const { choice, setChoice, suggestion, currentPlan } = newPlan;
  const formatter = useFormatter();
  return (
    <Card className="gap-gap">
      <SegmentedControl
        label="Fitness level"
        options={LEVEL_OPTIONS}
        value={choice.level}
        onChange={(level) => setChoice({ ...choice, level })}
      />
      <View accessible aria-live="polite">
        <Text weight="bold">{LEVEL_LABELS[choice.level]}</Text>
        <Text variant="small" color="muted">
          {LEVEL_DESCRIPTIONS[choice.level]}
        </Text>
      </View>
      {suggestion && (
        <LevelHint
          icon="footsteps"
          text={`Your ${formatter.formatNumber(suggestion.averageSteps)} steps a day suggest level ${suggestion.level}.`}
        />
      )}
      {currentPlan && currentPlan.level !== choice.level && (
        <LevelHint icon="refresh" text="A new level starts from its own first week." />
      )}
    </Card>
  );
}

function LevelHint({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} color="steps" size={16} />
      <Text variant="caption" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
