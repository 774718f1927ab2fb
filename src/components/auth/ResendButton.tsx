import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '@/constants/tokens';
import { CODE_RULES } from '@/src/lib/model/api/account';

import { AppText } from '../AppText';
import { Button } from '../Button';

interface ResendButtonProps {
  /** When the last code was sent. Pass it as `key` too, to restart the countdown. */
  sentAt: number;
  busy: boolean;
  onPress: () => void;
}

export function ResendButton({ sentAt, busy, onPress }: ResendButtonProps): ReactElement {
  const [now, setNow] = useState(Date.now);
  const remainingSeconds = Math.ceil((sentAt + CODE_RULES.resendDelayMs - now) / 1000);
  const isWaiting = remainingSeconds > 0;
  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  if (!isWaiting) {
    return <Button label="Send a new code" variant="link" size="pill" busy={busy} onPress={onPress} />;
  }
  return (
    <View style={styles.countdown}>
      <AppText variant="label" tone="secondary" style={styles.countdownText}>
        Send a new code in 0:{String(remainingSeconds).padStart(2, '0')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  countdownText: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
