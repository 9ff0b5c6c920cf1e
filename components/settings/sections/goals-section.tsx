import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { METRIC_STYLES } from '@/components/ui/metric-styles';
import { useProfile } from '@/contexts/profile-context';
import { GOAL_FIELDS, type GoalField, METRIC_BY_GOAL_FIELD } from '@/domain/input/goal-fields';
import { useEditor } from '@/hooks/use-editor';
import { useFormatter } from '@/hooks/use-formatter';

import { GoalSheet } from './goal-sheet';

export function GoalsSection(): ReactElement {
  const profile = useProfile();
  const { formatMetric } = useFormatter();
  const editor = useEditor<GoalField>();

  return (
    <>
      <ListGroup title="Daily goals">
        {GOAL_FIELDS.map((field) => {
          const { label, icon, color } = METRIC_STYLES[METRIC_BY_GOAL_FIELD[field]];
          return (
            <ListRow
              key={field}
              icon={icon}
              iconColor={color}
              title={label}
              value={formatMetric(METRIC_BY_GOAL_FIELD[field], profile[field])}
              onPress={() => editor.open(field)}
            />
          );
        })}
      </ListGroup>
      {editor.subject && (
        <GoalSheet
          key={editor.key}
          field={editor.subject}
          isOpen={editor.isOpen}
          onClose={editor.close}
        />
      )}
    </>
  );
}
