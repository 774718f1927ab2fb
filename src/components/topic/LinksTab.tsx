import type { ReactElement } from 'react';

import { LIMITS } from '@/constants/limits';
import { colors } from '@/constants/tokens';
import { Card } from '@/src/components/Card';
import { Chip, ChipRow } from '@/src/components/Chip';
import { AppText } from '@/src/components/AppText';
import { EmptyState } from '@/src/components/EmptyState';
import { IconButton } from '@/src/components/IconButton';
import { AddRow, IconTile, ListRow } from '@/src/components/ListRow';
import { copyLink } from '@/src/lib/copyText';
import { useIsWindowNarrow } from '@/src/lib/device/windowSize';
import { useCanEdit, useDocumentValue, useEditor } from '@/src/lib/editor/editorContext';
import { TOO_MANY_LINKS } from '@/src/lib/model/commands/links';
import { describeLink } from '@/src/lib/model/links';
import { showMenu } from '@/src/lib/overlays/dialogs';
import { enterLink, pasteLink, removeLinkWithUndo } from '@/src/lib/topic/linkActions';
import { openLink } from '@/src/lib/topic/openLink';

import { TabScrollView } from './TabScrollView';

const LINK_TILES = {
  web: { icon: 'globe-outline', color: colors.info },
  mail: { icon: 'mail-outline', color: colors.warning },
  phone: { icon: 'call-outline', color: colors.accent },
  unsafe: { icon: 'ban-outline', color: colors.danger },
} as const;

function LinkRow({ topicId, link }: { topicId: string; link: string }): ReactElement {
  const editor = useEditor();
  const { kind, title, caption } = describeLink(link);
  const isWindowNarrow = useIsWindowNarrow();

  function showLinkMenu(): void {
    showMenu({
      title,
      items: [
        kind !== 'unsafe' && { label: 'Open', icon: 'open-outline', onPress: () => openLink(link) },
        { label: 'Copy', icon: 'copy-outline', onPress: () => void copyLink(link) },
        editor.canEdit && {
          label: 'Edit',
          icon: 'pencil-outline',
          onPress: () => void enterLink(editor, topicId, link),
        },
        editor.canEdit && {
          label: 'Remove',
          icon: 'trash-outline',
          destructive: true,
          onPress: () => removeLinkWithUndo(editor, topicId, link),
        },
      ],
    });
  }

  return (
    <ListRow
      role="link"
      title={title}
      caption={caption}
      leading={!isWindowNarrow && <IconTile {...LINK_TILES[kind]} />}
      onPress={() => openLink(link)}
      onLongPress={showLinkMenu}
      action={
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for ${title}`}
          tone="secondary"
          iconSize={20}
          onPress={showLinkMenu}
        />
      }
    />
  );
}

export function LinksTab({ topicId }: { topicId: string }): ReactElement {
  const editor = useEditor();
  const canEdit = useCanEdit();
  const links = useDocumentValue((document) => document.getTopic(topicId)?.links ?? []);
  const rows = links.map((link) => <LinkRow key={link} topicId={topicId} link={link} />);

  function addLink(): void {
    if (links.length >= LIMITS.linksPerTopic) editor.execute(TOO_MANY_LINKS);
    else void enterLink(editor, topicId);
  }

  if (!canEdit) {
    return (
      <TabScrollView>
        {links.length > 0 ? (
          <Card>{rows}</Card>
        ) : (
          <EmptyState
            headline="No links yet"
            accentSuffix="yet"
            message="When an editor adds one, you can open it here."
          />
        )}
      </TabScrollView>
    );
  }
  return (
    <TabScrollView>
      <Card>
        {rows}
        <AddRow
          label="Add link"
          countLabel={`${links.length} of ${LIMITS.linksPerTopic}`}
          onPress={addLink}
        />
      </Card>
      <ChipRow>
        <Chip label="Paste link" icon="clipboard-outline" onPress={() => void pasteLink(editor, topicId)} />
      </ChipRow>
      {links.length === 0 && (
        <AppText variant="caption" tone="secondary">
          Keep a web page, an e-mail address or a phone number with this idea.
        </AppText>
      )}
    </TabScrollView>
  );
}
