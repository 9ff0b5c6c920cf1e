import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { useIsLargeText } from '@/components/ui/font-scaling';
import { Icon, type IconName } from '@/components/ui/icon';
import { OptionCard } from '@/components/ui/option-card';
import { SectionTitle } from '@/components/ui/section-title';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { GOAL_LABELS, LEVEL_LABELS } from '@/domain/plans/labels';
import { PLAN_GOALS, PLAN_LEVELS, type PlanGoal, type PlanLevel } from '@/domain/plans/plan';
import { useFormatter } from '@/hooks/use-formatter';
import type { ColorToken } from '@/lib/theme';

import type { NewPlanState } from '../use-new-plan';

const GOAL_OPTIONS: Record<PlanGoal, { subtitle: string; icon: IconName; iconColor: ColorToken }> =
  {
    weight_loss: { subtitle: 'Longer, steady walks', icon: 'flame', iconColor: 'calories' },
    fitness: { subtitle: 'Two brisk days a week', icon: 'flash', iconColor: 'distance' },
    maintenance: { subtitle: 'Shorter walks to stay active', icon: 'leaf', iconColor: 'steps' },
  };

const LEVEL_DESCRIPTIONS: Record<PlanLevel, string> = {
  1: 'I’m new to walking, or coming back after a break.',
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
      <Hint
        icon="medkit-outline"
        color="muted"
        text="Unsure about your health? Ask a doctor first."
      />
    </>
  );
}

function LevelCard({ newPlan }: { newPlan: NewPlanState }): ReactElement {
  const { choice, setChoice, suggestion, currentPlan } = newPlan;
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  return (
    <Card className="gap-gap">
      <SegmentedControl
        label="Fitness level"
        options={LEVEL_OPTIONS}
        value={choice.level}
        onChange={(level) => setChoice({ ...choice, level })}
      />
      <View className="flex-row items-center gap-gap">
        <View accessible aria-live="polite" className="flex-1">
          <Text weight="bold">{LEVEL_LABELS[choice.level]}</Text>
          <Text variant="small" color="muted">
            {LEVEL_DESCRIPTIONS[choice.level]}
          </Text>
        </View>
        {!isLargeText && <LevelBars level={choice.level} />}
      </View>
      {suggestion && (
        <Hint
          color="steps"
          icon="footsteps"
          text={`Your ${formatter.formatNumber(suggestion.averageSteps)} steps a day suggest level ${suggestion.level}.`}
        />
      )}
      {currentPlan && currentPlan.level !== choice.level && (
        <Hint color="steps" icon="refresh" text="A new level starts from its own first week." />
      )}
    </Card>
  );
}

/** Decorative bars of rising height, filled up to `level`. */
function LevelBars({ level }: { level: PlanLevel }): ReactElement {
  return (
    <View aria-hidden className="flex-row items-end gap-1">
      {PLAN_LEVELS.map((barLevel) => (
        <View
          key={barLevel}
          className={clsx('w-2.5 rounded-full', barLevel <= level ? 'bg-steps' : 'bg-border')}
          style={{ height: 8 * (barLevel + 1) }}
        />
      ))}
    </View>
  );
}

function Hint({
  icon,
  color,
  text,
}: {
  icon: IconName;
  color: ColorToken;
  text: string;
}): ReactElement {
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} color={color} size={16} />
      <Text variant="caption" color="muted" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
