import type { ReactElement } from 'react';

import { FAILURE_MESSAGES, RETRYABLE_FAILURES } from '@/src/lib/account/failures';
import type { ActionStatus } from '@/src/lib/account/useAccountAction';

import { Notice } from '../Notice';
import { RetryButton } from '../RetryButton';

interface FailureNoticeProps {
  title: string;
  action: Pick<ActionStatus, 'failure' | 'retry'>;
}

export function FailureNotice({
  title,
  action: { failure, retry },
}: FailureNoticeProps): ReactElement | null {
  if (!failure) return null;
  return (
    <Notice
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={FAILURE_MESSAGES[failure]}
      action={RETRYABLE_FAILURES.includes(failure) && <RetryButton onPress={retry} />}
    />
  );
}
