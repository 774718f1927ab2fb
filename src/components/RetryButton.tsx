import type { ReactElement } from 'react';

import { Button } from './Button';

interface RetryButtonProps {
  onPress: () => void;
  busy?: boolean;
  accessibilityLabel?: string;
}

/** The action of a notice or a row that reports a failure. */
export function RetryButton(props: RetryButtonProps): ReactElement {
  return <Button {...props} label="Retry" variant="outline" size="pill" />;
}
