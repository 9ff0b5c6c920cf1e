import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EFFORT_LABELS } from '@/components/session/effort-labels';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SEGMENT_LABELS } from '@/domain/plans/labels';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useFormatter } from '@/hooks/use-formatter';
import { walks } from '@/lib/database/schema/walks';
import { readSegmentResults, type SegmentResult } from '@/lib/sessions/read-segment-results';

/** Lists each segment of a finished session as completed or skipped. Null for a free walk. */
export function SegmentResultsCard({ walkId }: { walkId: string }): ReactElement | null {
  const { data, isError, refetch } = useDatabaseQuery({
    queryKey: ['segment-results', walkId],
    // A finished walk's segments, skips and track change only together with its row.
    tables: [walks],
    read: (session) => readSegmentResults(session, walkId),
  });
  if (!data && isError) {
    const action = { label: 'Try again', onPress: () => void refetch() };
    return <Notice tone="error" message="Couldn't load the segments." action={action} />;
  }
  if (!data?.length) return null;
  return (
    <ListGroup>
      {data.map((result) => (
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
