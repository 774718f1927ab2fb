import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/tokens';
import { useUserId } from '@/src/lib/account/session';
import { isPaidPlan, PLAN_NAMES, type Plan } from '@/src/lib/model/plans';
import { purchaseOffer } from '@/src/lib/plans/purchases';
import { useSubscriptionStatus } from '@/src/lib/plans/useSubscriptionStatus';
import type { Billing, BillingOffer } from '@/src/lib/services/billing';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Chip, ChipRow } from '../Chip';
import { Notice } from '../Notice';
import { RetryButton } from '../RetryButton';
import { SkeletonRows } from '../SkeletonRows';
import { PlanBenefits } from './PlanBenefits';
import { PlanFrame } from './PlanFrame';

const PERIOD_LABELS = { month: 'Monthly', year: 'Yearly' };

function getPurchaseLabel(offer: BillingOffer, currentPlan: Plan): string {
  const planName = PLAN_NAMES[offer.plan];
  if (offer.plan === currentPlan) return `Renew ${planName}`;
  return isPaidPlan(currentPlan) ? `Switch to ${planName}` : `Upgrade to ${planName}`;
}

export function OfferList({ billing, currentPlan }: { billing: Billing; currentPlan: Plan }): ReactElement {
  const userId = useUserId();
  const isCancelled = useSubscriptionStatus() === 'cancelled';
  const [selectedPeriod, setSelectedPeriod] = useState<BillingOffer['period']>();
  const {
    data: offers = [],
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['billingOffers'],
    queryFn: () => billing.getOffers(),
    // A store can answer from its own cache while the device is offline.
    networkMode: 'always',
    retry: false,
  });
  const purchase = useMutation({
    mutationFn: (offer: BillingOffer) => purchaseOffer(billing, offer, userId),
  });

  if (isPending) return <SkeletonRows label="Loading prices" rowCount={2} />;
  if (offers.length === 0) {
    return (
      <Notice
        icon="alert-circle-outline"
        tone="warning"
        title="Couldn't load prices"
        message="Check your connection and your store account."
        action={<RetryButton onPress={() => void refetch()} />}
      />
    );
  }

  const periods = [...new Set(offers.map(({ period }) => period))];
  const shownPeriod = selectedPeriod ?? periods[0];
  const shownOffers = offers.filter(({ period }) => period === shownPeriod);
  return (
    <View style={styles.list}>
      {periods.length > 1 && (
        <ChipRow>
          {periods.map((period) => (
            <Chip
              key={period}
              label={PERIOD_LABELS[period]}
              selected={period === shownPeriod}
              onPress={() => setSelectedPeriod(period)}
            />
          ))}
        </ChipRow>
      )}
      {shownOffers.map((offer) => {
        const isCurrent = offer.plan === currentPlan && !isCancelled;
        return (
          <PlanFrame
            key={offer.id}
            plan={offer.plan}
            detail={
              <AppText variant="section">
                {offer.price}
                <AppText variant="caption" tone="secondary">{` a ${offer.period}`}</AppText>
              </AppText>
            }
          >
            <PlanBenefits />
            <Button
              label={isCurrent ? 'Your current plan' : getPurchaseLabel(offer, currentPlan)}
              variant={isCurrent ? 'secondary' : 'outline'}
              size="compact"
              busy={purchase.isPending && purchase.variables.id === offer.id}
              disabled={isCurrent || purchase.isPending}
              onPress={() => purchase.mutate(offer)}
            />
          </PlanFrame>
        );
      })}
      <AppText variant="caption" tone="tertiary">
        A subscription renews until you cancel it in your store account, and then runs to the end of the
        period you paid for.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
