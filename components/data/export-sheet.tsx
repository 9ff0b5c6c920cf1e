import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { METRIC_STYLES } from '@/components/ui/metric-styles';
import { Sheet } from '@/components/ui/sheet';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/contexts/runtime-context';
import { useToast } from '@/contexts/toast-context';
import { EXPORT_KINDS, type ExportKind } from '@/domain/export/export-tables';
import type { Metric } from '@/domain/metrics';
import { useAction } from '@/hooks/use-action';
import { shareCsv } from '@/lib/export/share-csv';

const ROWS: Record<ExportKind, { title: string; subtitle: string; metric: Metric }> = {
  days: { title: 'Days', subtitle: 'Steps, distance and calories', metric: 'steps' },
  walks: { title: 'Walks', subtitle: 'Time, distance and steps', metric: 'distance' },
  water: { title: 'Water', subtitle: 'Every drink you logged', metric: 'water' },
  weight: { title: 'Weight', subtitle: 'Weigh-ins and BMI', metric: 'weight' },
};

interface ExportSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function ExportSheet({ isOpen, onClose }: ExportSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title="Export" onClose={onClose}>
      <Text color="muted">CSV files for any spreadsheet app.</Text>
      <ListGroup footnote="These files can’t be restored. To move to a new phone, use Back up.">
        {EXPORT_KINDS.map((kind) => (
          <ExportRow key={kind} kind={kind} />
        ))}
      </ListGroup>
    </Sheet>
  );
}

function ExportRow({ kind }: { kind: ExportKind }): ReactElement {
  const runtime = useRuntime();
  const { showToast } = useToast();
  const { title, subtitle, metric } = ROWS[kind];
  const share = useAction(() => shareCsv(runtime, kind), {
    failureMessage: 'Couldn’t export. Your phone may be out of space.',
    onSuccess(hasRows) {
      if (!hasRows) showToast({ message: `No ${kind} to export yet` });
    },
  });
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={`Export ${kind}`}
      icon={METRIC_STYLES[metric].icon}
      iconColor={METRIC_STYLES[metric].color}
      trailing={share.isPending ? <Spinner /> : <Icon name="share-outline" color="muted" />}
      onPress={() => share.run()}
    />
  );
}
