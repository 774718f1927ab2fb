import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, effects, radii } from '@/constants/tokens';
import { useAddPasskey } from '@/src/lib/account/usePasskeys';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { ActionGroup } from './ActionGroup';
import { AuthPage } from './AuthPage';
import { FailureNotice } from './FailureNotice';
import { ReauthenticationGate } from './ReauthenticationGate';

export function PasskeyOffer({ onDone }: { onDone: () => void }): ReactElement {
  const addPasskey = useAddPasskey(onDone);
  return (
    <ReauthenticationGate action={addPasskey}>
      <AuthPage
        headline={'Skip the code\nnext time.'}
        accentSuffix="next time."
        message="A passkey signs you in with your face, fingerprint or screen lock. An e-mailed code always works too."
      >
        <View style={styles.illustration}>
          <View style={styles.disc}>
            <Icon name="finger-print-outline" size={64} tone="accent" />
          </View>
        </View>
        <ActionGroup>
          <FailureNotice title="Couldn't add a passkey" action={addPasskey} />
          <Button label="Add a passkey" busy={addPasskey.isPending} onPress={addPasskey.run} />
          <Button label="Skip" variant="link" size="compact" onPress={onDone} />
        </ActionGroup>
      </AuthPage>
    </ReauthenticationGate>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 120,
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.tabBar,
    boxShadow: effects.accentGlow,
  },
});
