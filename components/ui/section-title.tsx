import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

interface SectionTitleProps {
  title: string;
  /** Shown at the end of the line, such as a `text` button or a total. */
  trailing?: ReactNode;
  className?: string;
}

/** The heading above a card or a `ListGroup`. */
export function SectionTitle({ title, trailing, className }: SectionTitleProps): ReactElement {
  return (
    <View
      className={clsx('mt-2 flex-row flex-wrap items-center justify-between gap-x-gap', className)}
    >
      <Text variant="heading" isHeader className="shrink">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
