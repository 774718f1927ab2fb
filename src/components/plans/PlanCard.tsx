import { format } from 'date-fns/format';
import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LIMITS, TRIAL_DAYS } from '@/constants/limits';
import { spacing } from '@/constants/tokens';
import { useProfile } from '@/src/lib/account/useProfile';
import { useOwnedMapCount } from '@/src/lib/maps/useMaps';
import { formatMapUsage, isPaidPlan } from '@/src/lib/model/plans';
import { formatCount } from '@/src/lib/model/text';
import { useServerClockSync } from '@/src/lib/plans/serverClock';
import { usePlanStatus } from '@/src/lib/plans/usePlanStatus';
import { useSubscriptionStatus } from '@/src/lib/plans/useSubscriptionStatus';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { SkeletonRows } from '../SkeletonRows';
import { PlanFrame } from './PlanFrame';
import { StartTrialButton } from './StartTrialButton';

function RenewalDate(): ReactElement | null {
  const periodEnd = useProfile()?.periodEnd;
  const isCancelled = useSubscriptionStatus() === 'cancelled';
  if (!periodEnd) return null;
  return (
    <AppText tone="secondary">
      {isCancelled ? 'Cancelled. Yours until' : 'Renews on'} {format(periodEnd, 'd MMM yyyy')}
    </AppText>
  );
}

/** The current plan with its usage and the trial. */
export function PlanCard({ showsPlansLink = true }: { showsPlansLink?: boolean }): ReactElement {
  useServerClockSync(useIsFocused());
  const status = usePlanStatus();
  const ownedMapCount = useOwnedMapCount();
  if (!status) return <SkeletonRows label="Loading your plan" rowCount={1} />;

  const { plan, trialDaysLeft, canStartTrial } = status;
  return (
    <PlanFrame
      testID="current-plan"
      plan={plan}
      detail={
        <AppText variant="caption" tone="secondary">
          {formatMapUsage(plan, ownedMapCount)}
        </AppText>
      }
    >
      {plan === 'basic' && <ProgressBar label="Maps used" fraction={ownedMapCount / LIMITS.basicMapCount} />}
      {plan === 'basic' && ownedMapCount > LIMITS.basicMapCount && (
        <AppText variant="caption" tone="secondary">
          All your maps stay editable.
        </AppText>
      )}
      {plan === 'trial' && (
        <>
          <ProgressBar label="Trial time left" fraction={trialDaysLeft / TRIAL_DAYS} />
          <AppText tone="secondary">{formatCount(trialDaysLeft, 'day')} left</AppText>
        </>
      )}
      {isPaidPlan(plan) && <RenewalDate />}
      {canStartTrial && <StartTrialButton dayCount={trialDaysLeft} size="compact" />}
      {showsPlansLink && (
        <Button
          label="See plans"
          variant="link"
          size="compact"
          onPress={() => router.navigate('/plans')}
          style={styles.plansLink}
        />
      )}
    </PlanFrame>
  );
}

const styles = StyleSheet.create({
  plansLink: { marginVertical: -spacing.sm },
});
