import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/tokens';
import { useSignInProgress } from '@/src/lib/account/signInProgress';
import { useIsWindowShort } from '@/src/lib/device/windowSize';

import { AppText, COMPACT_MAX_FONT_SCALE } from '../AppText';
import { Button } from '../Button';
import { Headline } from '../EmptyState';
import { LogoMark } from '../LogoMark';
import { Screen } from '../Screen';
import { Touchable } from '../Touchable';
import { Watermark } from './AuthPage';
import { PasskeyButton } from './PasskeyButton';
import { WelcomeIllustration } from './WelcomeIllustration';

const INVITATION_PATHNAME = '/invite/[id]';
const LEGAL_LINKS = [
  { label: 'Terms', href: '/legal/terms' },
  { label: 'Privacy', href: '/legal/privacy' },
];

function WelcomeMessage(): ReactElement {
  const isInvited = useSignInProgress(({ linkTarget }) => linkTarget?.pathname === INVITATION_PATHNAME);
  return isInvited ? (
    <AppText>You have been invited to a map. Continue with the address that received the invitation.</AppText>
  ) : (
    <AppText tone="secondary">
      Map a plan with your team, wherever you are. It keeps working when the signal drops.
    </AppText>
  );
}

function LegalLinks(): ReactElement {
  return (
    <View style={styles.legalLinks}>
      <AppText variant="caption" tone="secondary" style={styles.legalPrefix}>
        Free account
      </AppText>
      {LEGAL_LINKS.map(({ label, href }) => (
        <Fragment key={href}>
          <AppText variant="caption" tone="secondary" aria-hidden>
            ·
          </AppText>
          <Touchable role="link" onPress={() => router.push(href)} style={styles.legalLink}>
            <AppText variant="caption" tone="secondary" style={styles.underlined}>
              {label}
            </AppText>
          </Touchable>
        </Fragment>
      ))}
    </View>
  );
}

export function WelcomeScreen(): ReactElement {
  const isWindowShort = useIsWindowShort();
  return (
    <Screen kind="plain" background={<Watermark />}>
      <View style={styles.brand}>
        <LogoMark size={32} />
        <AppText variant="title" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          Offshoot
        </AppText>
      </View>
      <View style={styles.introduction}>
        <Headline text={'Grow ideas\ntogether.'} accentSuffix="together." />
        <WelcomeMessage />
        {!isWindowShort && <WelcomeIllustration />}
      </View>
      <View style={styles.actions}>
        <Button label="Continue with e-mail" onPress={() => router.push('/email')} />
        <PasskeyButton />
        <LegalLinks />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  introduction: { flexGrow: 1, gap: spacing.lg },
  actions: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  legalLinks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -spacing.sm,
  },
  legalLink: {
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  legalPrefix: { paddingHorizontal: spacing.xs },
  underlined: { textDecorationLine: 'underline' },
});
