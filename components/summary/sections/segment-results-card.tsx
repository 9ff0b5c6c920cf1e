import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EFFORT_LABELS } from '@/components/session/effort-labels';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SEGMENT_LABELS } from '@/domain/plans/labels';
import { useFormatter } from '@/hooks/use-formatter';
import type { SegmentResult } from '@/lib/sessions/read-segment-results';

/** Lists each segment of a finished session as completed or skipped. */
export function SegmentResultsCard({ results }: { results: SegmentResult[] }): ReactElement {
  return (
    <ListGroup>
      {results.map((result) => (
        <SegmentResultRow key={result.segment.id} {...result} />
      ))}
    </ListGroup>
  );
}

function SegmentResultRow({ segment, isSkipped, walkedSec, verdict }: SegmentResult): ReactElement {
  const { formatTimer, formatSpokenTimer } = useFormatter();
  const title = SEGMENT_LABELS[segment.kind];
  const { result } = EFFORT_LABELS[verdict];
  const subtitle = !isSkipped && walkedSec < segment.durationSec ? 'Ended early' : undefined;
  const details = isSkipped ? ['Skipped'] : [formatTimer(walkedSec), result];
  const spokenDetails = isSkipped
    ? ['Skipped']
    : [subtitle ?? 'Completed', formatSpokenTimer(walkedSec), result];
  return (
    <View accessible role="group" aria-label={[title, ...spokenDetails].filter(Boolean).join(', ')}>
      <ListRow
        title={title}
        subtitle={subtitle}
        value={details.filter(Boolean).join(' · ')}
        icon={isSkipped ? 'play-skip-forward-outline' : 'checkmark-circle'}
        iconColor={isSkipped ? 'muted' : 'success'}
      />
    </View>
  );
}
