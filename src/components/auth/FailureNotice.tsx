import type { ReactElement } from 'react';

import { FAILURE_MESSAGES, RETRYABLE_FAILURES } from '@/src/lib/account/failures';
import type { ActionStatus } from '@/src/lib/account/useAccountAction';

import { Button } from '../Button';
import { Notice } from '../Notice';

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
      action={
        RETRYABLE_FAILURES.includes(failure) && (
          <Button label="Retry" variant="outline" size="pill" onPress={retry} />
        )
      }
    />
  );
}
