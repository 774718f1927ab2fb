import type { ReactElement } from 'react';

import { colors, palette } from '@/constants/tokens';
import type { IconName } from '@/src/components/Icon';
import { IconTile, ListRow } from '@/src/components/ListRow';
import { DueDateLabel } from '@/src/components/tasks/DueDateLabel';
import type { AttachedItem } from '@/src/lib/model/attachedItems';
import { formatFileSize } from '@/src/lib/model/fileSize';
import { describeLink } from '@/src/lib/model/links';
import { getNotePlainText } from '@/src/lib/model/notes/noteText';
import { getTopicLabel, truncateText } from '@/src/lib/model/text';
import { getAssigneeLabel, type Assignee } from '@/src/lib/tasks/useAssignees';

/** More than the two lines of a row's title can show. */
const NOTE_PREVIEW_LENGTH = 200;

interface ItemAppearance {
  title: string;
  caption: string;
  icon: IconName;
  color: string;
}

function getItemAppearance(item: AttachedItem, assignees: Assignee[]): ItemAppearance {
  const topicLabel = getTopicLabel(item.topic.text);
  switch (item.kind) {
    case 'note': {
      const preview = truncateText(getNotePlainText(item.topic.note), NOTE_PREVIEW_LENGTH);
      const title = preview.trim().replace(/\n+/g, ' · ') || 'Empty note';
      return { title, caption: `Note · ${topicLabel}`, icon: 'reader-outline', color: colors.warning };
    }
    case 'links':
      return {
        title: describeLink(item.link).title,
        caption: `Link · ${topicLabel}`,
        icon: 'link-outline',
        color: colors.info,
      };
    case 'task': {
      const { done, assigneeId } = item.task;
      const caption = `${done ? 'Done' : 'Task'} · ${getAssigneeLabel(assignees, assigneeId)}`;
      return {
        title: topicLabel,
        caption,
        icon: done ? 'checkmark-circle' : 'ellipse-outline',
        color: colors.accent,
      };
    }
    case 'files': {
      const { fileName, sizeBytes } = item.attachment;
      return {
        title: fileName,
        caption: `${formatFileSize(sizeBytes)} · ${topicLabel}`,
        icon: 'attach-outline',
        color: palette[1],
      };
    }
  }
}

interface AttachedItemRowProps {
  item: AttachedItem;
  assignees: Assignee[];
  today: string;
  onPress: () => void;
}

export function AttachedItemRow({ item, assignees, today, onPress }: AttachedItemRowProps): ReactElement {
  const { title, caption, icon, color } = getItemAppearance(item, assignees);
  return (
    <ListRow
      title={title}
      caption={caption}
      leading={<IconTile icon={icon} color={color} />}
      trailing={item.kind === 'task' && <DueDateLabel task={item.task} today={today} />}
      onPress={onPress}
    />
  );
}
