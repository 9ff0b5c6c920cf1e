import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from './empty-state';
import { Notice } from './notice';
import { Skeleton } from './skeleton';

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'isError'> & { refetch: () => unknown };
  /** `Skeleton` blocks in the shape of the content. Defaults to three cards. */
  skeleton?: ReactNode;
  /** Such as "Couldn’t load your walks". */
  errorTitle: string;
  /** Shows the error as a `Notice`, for one section among others. By default it fills the screen. */
  isSection?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, its skeleton or its error. Loaded data survives a failed refetch. */
export function QueryState<Data>({
  query,
  skeleton,
  errorTitle,
  isSection = false,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);

  if (query.isError) {
    const error = {
      title: errorTitle,
      message: 'Your data is safe. Please try again.',
      action: { label: 'Try again', onPress: () => query.refetch() },
    };
    return isSection ? (
      <Notice {...error} icon="alert-circle" />
    ) : (
      <EmptyState {...error} icon="alert-circle-outline" actionVariant="secondary" />
    );
  }

  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy className="gap-gap">
      {skeleton ?? (
        <>
          <Skeleton height={180} />
          <Skeleton height={88} />
          <Skeleton height={88} />
        </>
      )}
    </View>
  );
}
