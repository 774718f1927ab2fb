import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LIMITS } from '@/constants/limits';
import { palette, spacing } from '@/constants/tokens';
import { formatCount } from '@/src/lib/model/text';
import { useServerClockSync } from '@/src/lib/plans/serverClock';
import { usePlanStatus } from '@/src/lib/plans/usePlanStatus';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Headline } from '../EmptyState';
import { Entrance } from '../Entrance';
import { IconTile, ListRow } from '../ListRow';
import { LogoMark } from '../LogoMark';
import { Screen } from '../Screen';
import { ScreenFooter } from '../ScreenFooter';
import { SkeletonRows } from '../SkeletonRows';
import { StartTrialButton } from './StartTrialButton';

/** The first-run offer. Calls `onDone` when the trial has started, is declined or is not available. */
export function TrialOffer({ onDone }: { onDone: () => void }): ReactElement {
  const { isFetched: isClockSynced } = useServerClockSync();
  const status = usePlanStatus();
  const isOfferClosed = isClockSynced && status?.canStartTrial === false;
  const handleOfferClosed = useEffectEvent(onDone);
  useEffect(() => {
    if (isOfferClosed) handleOfferClosed();
  }, [isOfferClosed]);

  return (
    <Screen kind="plain" scrollable={false}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {status?.canStartTrial ? (
          <Entrance style={styles.offer}>
            <LogoMark size={48} />
            <Headline text="Room for every idea." accentSuffix="every idea." />
            <AppText tone="secondary">
              You start on Basic, with {LIMITS.basicMapCount} maps of your own. Personal is free for your next{' '}
              {formatCount(status.trialDaysLeft, 'day')}.
            </AppText>
            <Card>
              <ListRow
                title="Unlimited maps"
                caption="One for every plan, class and project"
                leading={<IconTile icon="infinite-outline" color={palette[0]} />}
              />
              <ListRow
                title="Export"
                caption="Send a map as a picture, a PDF or an outline"
                leading={<IconTile icon="share-outline" color={palette[1]} />}
              />
              <ListRow
                title="No card needed"
                caption="You go back to Basic and keep every map"
                leading={<IconTile icon="shield-checkmark-outline" color={palette[2]} />}
              />
            </Card>
          </Entrance>
        ) : (
          <View style={styles.offer}>
            <SkeletonRows label="Loading your plan" rowCount={3} />
          </View>
        )}
      </ScrollView>
      <ScreenFooter>
        {status?.canStartTrial && <StartTrialButton dayCount={status.trialDaysLeft} size="large" />}
        <Button label="Not now" variant="link" size="compact" onPress={onDone} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xl },
  offer: { flexGrow: 1, justifyContent: 'center', gap: spacing.gutter },
});
