import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors } from '@/constants/tokens';
import { usePasskeys } from '@/src/lib/account/usePasskeys';
import { useProfile } from '@/src/lib/account/useProfile';
import { useSignOut } from '@/src/lib/account/useSignOut';
import { useSyncSummary } from '@/src/lib/mapSync/syncContext';

import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { PlanCard } from '../plans/PlanCard';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { SkeletonRows } from '../SkeletonRows';
import { OfflineBanner } from '../sync/OfflineBanner';

interface LinkRowProps {
  icon: IconName;
  title: string;
  href: string;
  count?: number;
}

function LinkRow({ icon, title, href, count = 0 }: LinkRowProps): ReactElement {
  const countLabel = count > 0 && (
    <AppText variant="caption" tone="secondary">
      {count}
    </AppText>
  );
  return (
    <ListRow icon={icon} title={title} trailing={countLabel} chevron onPress={() => router.push(href)} />
  );
}

function ProfileCard(): ReactElement {
  const profile = useProfile();
  if (!profile) return <SkeletonRows label="Loading your profile" rowCount={1} />;
  return (
    <Card raised>
      <ListRow
        title={profile.displayName}
        caption={profile.email}
        leading={<Avatar name={profile.displayName} color={colors.accent} size={52} />}
        chevron
        onPress={() => router.push('/settings/profile')}
      />
    </Card>
  );
}

export function AccountScreen(): ReactElement {
  const passkeyCount = usePasskeys().data?.length;
  const recoveredCount = useSyncSummary((summary) => summary.recoveredCount);
  const signOut = useSignOut();
  const signOutEverywhere = useSignOut({ everywhere: true });
  return (
    <Screen kind="tab" title="Account">
      <OfflineBanner />
      <ProfileCard />
      <Section title="Plan">
        <PlanCard />
      </Section>
      <Section title="Settings">
        <Card>
          <LinkRow
            icon="finger-print-outline"
            title="Passkeys"
            href="/settings/passkeys"
            count={passkeyCount}
          />
          <LinkRow icon="phone-portrait-outline" title="On your phone" href="/settings/phone" />
          <LinkRow icon="trash-bin-outline" title="Trash" href="/trash" />
          <LinkRow icon="archive-outline" title="Recovered" href="/recovered" count={recoveredCount} />
          <LinkRow icon="chatbubble-ellipses-outline" title="Contact support" href="/support" />
          <LinkRow icon="document-text-outline" title="Terms and privacy" href="/legal/terms" />
        </Card>
      </Section>
      <Card>
        <ListRow icon="log-out-outline" title="Sign out" chevron onPress={signOut.run} />
        <ListRow
          icon="shield-outline"
          title="Sign out everywhere"
          trailing={signOutEverywhere.isPending && <ActivityIndicator aria-hidden color={colors.accent} />}
          chevron
          disabled={signOutEverywhere.isPending}
          onPress={signOutEverywhere.run}
        />
        <LinkRow icon="close-circle-outline" title="Delete account" href="/settings/delete" />
      </Card>
      <AppText variant="caption" tone="tertiary" style={styles.version}>
        Offshoot {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
