import type { ReactElement } from 'react';

import { Icon } from '@/src/components/Icon';

export function TaskCheckmark({ done }: { done: boolean }): ReactElement {
  return (
    <Icon
      name={done ? 'checkmark-circle' : 'ellipse-outline'}
      size={27}
      tone={done ? 'accent' : 'secondary'}
    />
  );
}
