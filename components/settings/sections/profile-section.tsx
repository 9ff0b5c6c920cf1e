import type { ReactElement } from 'react';

import { SEX_LABELS } from '@/components/profile/labels';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useProfile } from '@/contexts/profile-context';
import { type BodyText, getAgeYears } from '@/domain/input/body-form';
import { useEditor } from '@/hooks/use-editor';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-today';

import { ProfileSheet } from './profile-sheet';

export function ProfileSection(): ReactElement {
  const { heightCm, weightKg, birthYear, sex } = useProfile();
  const today = useToday();
  const { formatHeight, formatMetric, formatNumber } = useFormatter();
  const editor = useEditor<keyof BodyText>();

  return (
    <>
      <ListGroup title="About you">
        <ListRow
          icon="body-outline"
          title="Height"
          value={formatHeight(heightCm)}
          onPress={() => editor.open('heightCm')}
        />
        <ListRow
          icon="scale-outline"
          title="Weight"
          value={formatMetric('weight', weightKg)}
          onPress={() => editor.open('weightKg')}
        />
        <ListRow
          icon="gift-outline"
          title="Age"
          value={formatNumber(getAgeYears(birthYear, today))}
          onPress={() => editor.open('ageYears')}
        />
        <ListRow
          icon="person-outline"
          title="Sex"
          value={SEX_LABELS[sex]}
          onPress={() => editor.open('sex')}
        />
      </ListGroup>
      {editor.subject && (
        <ProfileSheet
          key={editor.key}
          focusedField={editor.subject}
          isOpen={editor.isOpen}
          onClose={editor.close}
        />
      )}
    </>
  );
}
