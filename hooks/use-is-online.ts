import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/runtime-context';

export function useIsOnline(): boolean {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => {
    void network.isOnline().then(setIsOnline);
    return network.watchOnline(setIsOnline);
  }, [network]);
  return isOnline;
}
