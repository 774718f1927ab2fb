import { format } from 'date-fns/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/tokens';
import { useAccountAction } from '@/src/lib/account/useAccountAction';
import { useProfile } from '@/src/lib/account/useProfile';
import { writeDisplayName } from '@/src/lib/firebase/profile';
import { displayNameSchema, type Profile } from '@/src/lib/model/profile';
import { promptText } from '@/src/lib/overlays/dialogs';

import { AppText } from '../AppText';
import { FailureNotice } from '../auth/FailureNotice';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { SkeletonRows } from '../SkeletonRows';

function ProfileDetails({ profile }: { profile: Profile }): ReactElement {
  const saveName = useAccountAction((displayName: string) => writeDisplayName(profile.userId, displayName));

  async function editName(): Promise<void> {
    const displayName = await promptText({
      title: 'Change your name',
      label: 'Your name',
      initialValue: profile.displayName,
      confirmLabel: 'Save',
      schema: displayNameSchema,
      inputProps: { autoComplete: 'name', autoCapitalize: 'words' },
    });
    if (displayName !== null) saveName.run(displayName);
  }

  return (
    <>
      <View style={styles.summary}>
        <Avatar name={profile.displayName} color={colors.accent} size={96} />
        <AppText variant="caption" tone="secondary" style={styles.signUpDate}>
          On Offshoot since {format(profile.createdAt, 'MMMM yyyy')}
        </AppText>
      </View>
      <Section title="Name">
        <Card>
          <ListRow
            title={profile.displayName}
            caption="Teammates see this on your maps"
            aria-label={`Change your name, ${profile.displayName}`}
            trailing={saveName.isPending && <ActivityIndicator aria-hidden color={colors.accent} />}
            chevron
            onPress={() => void editName()}
          />
        </Card>
        <FailureNotice title="Couldn't save your name" action={saveName} />
      </Section>
      <Section title="E-mail address">
        <Card>
          <ListRow
            title={profile.email}
            caption="Sign-in codes and invitations go here"
            aria-label={`Change your address, ${profile.email}`}
            chevron
            onPress={() => router.push('/settings/address')}
          />
        </Card>
      </Section>
    </>
  );
}

export function ProfileScreen(): ReactElement {
  const profile = useProfile();
  return (
    <Screen kind="stack" title="Profile">
      {profile ? (
        <ProfileDetails profile={profile} />
      ) : (
        <SkeletonRows label="Loading your profile" rowCount={2} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  signUpDate: { textAlign: 'center' },
});
