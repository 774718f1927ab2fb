import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { LIMITS } from '@/constants/limits';
import { colors } from '@/constants/tokens';
import { useUserId } from '@/src/lib/account/session';
import { restorePurchases } from '@/src/lib/plans/purchases';
import { useUpgradeRequest } from '@/src/lib/plans/upgradeRequest';
import { usePlan } from '@/src/lib/plans/usePlanStatus';
import type { Billing } from '@/src/lib/services/billing';
import { useServices } from '@/src/lib/services/services';

import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { OfferList } from './OfferList';
import { PlanCard } from './PlanCard';
import { WebProductNote } from './WebProductNote';

const REASON_NOTICES = {
  'map-limit': {
    icon: 'albums-outline',
    title: `Basic holds ${LIMITS.basicMapCount} maps`,
    message: "Upgrade and we'll add this one straight away, or delete a map to make room.",
  },
  export: {
    icon: 'share-outline',
    title: 'Export comes with Personal and Pro',
    message: "Upgrade and we'll take you straight back to your export.",
  },
} as const;

function RestorePurchasesRow({ billing }: { billing: Billing }): ReactElement {
  const userId = useUserId();
  const { mutate, isPending } = useMutation({ mutationFn: () => restorePurchases(billing, userId) });
  return (
    <ListRow
      icon="refresh-outline"
      title="Restore purchases"
      disabled={isPending}
      trailing={isPending && <ActivityIndicator aria-hidden color={colors.accent} />}
      onPress={() => mutate()}
    />
  );
}

export function PlansScreen(): ReactElement {
  const { billing } = useServices();
  const plan = usePlan();
  const reason = useUpgradeRequest(plan !== 'basic');
  return (
    <Screen kind="stack" title="Plans">
      {reason && <Notice tone="accent" {...REASON_NOTICES[reason]} />}
      <Section title="Your plan">
        <PlanCard showsPlansLink={false} />
      </Section>
      <Section title="Subscriptions">
        {billing ? (
          <OfferList billing={billing} currentPlan={plan} />
        ) : (
          <Notice
            icon="card-outline"
            title="Purchases aren't available in this version"
            message="Personal and Pro add unlimited maps, export and priority support. A plan you already have works here."
          />
        )}
      </Section>
      <Card>
        {billing && <RestorePurchasesRow billing={billing} />}
        <ListRow
          icon="chatbubble-ellipses-outline"
          title="Contact support"
          chevron
          onPress={() => router.navigate('/support')}
        />
      </Card>
      <WebProductNote />
    </Screen>
  );
}
