import type { ReactElement } from 'react';

import { Skeleton } from '@/components/ui/skeleton';

export function PlayerSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={30} />
      <Skeleton height={200} width={200} radius={100} className="self-center" />
      <Skeleton height={132} />
    </>
  );
}
