import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { SectionTitle } from './section-title';
import { Text } from './text';

interface ListGroupProps {
  /** `ListRow` and `SwitchRow` elements. A divider separates each direct child from the next. */
  children: ReactNode;
  /** A `SectionTitle` above the card. */
  title?: string;
  /** A muted note below the card. */
  footnote?: string;
}

/** A card of rows. */
export function ListGroup({ children, title, footnote }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2.5">
      {title && <SectionTitle title={title} />}
      <View className="rounded-row border border-border bg-surface px-card">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote && (
        <Text variant="caption" color="muted" className="px-card">
          {footnote}
        </Text>
      )}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}
