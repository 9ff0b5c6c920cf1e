import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';

import { PURCHASE_MESSAGES } from '../purchase-messages';
import type { PaywallState } from '../use-paywall-screen';

export function PaywallFooter({ paywall }: { paywall: PaywallState }): ReactElement {
  const { problem, pendingRequest, selectedOffer } = paywall;
  return (
    <View className="gap-2">
      {problem && <Notice {...PURCHASE_MESSAGES[problem]} />}
      {selectedOffer && (
        <>
          <Button
            label={selectedOffer.actionLabel}
            onPress={() => paywall.runRequest(selectedOffer.id)}
            isLoading={pendingRequest === selectedOffer.id}
            isDisabled={pendingRequest === 'restore'}
          />
          <Text variant="caption" color="muted" className="text-center">
            {selectedOffer.terms}
          </Text>
        </>
      )}
    </View>
  );
}
