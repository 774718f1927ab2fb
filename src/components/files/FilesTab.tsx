import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '@/constants/limits';
import { spacing } from '@/constants/tokens';
import { useCanEdit, useDocumentValue, useEditor } from '@/src/lib/editor/editorContext';
import { closeImageViewer } from '@/src/lib/files/imageViewer';
import { useFilePicker } from '@/src/lib/files/useFilePicker';
import { formatFileSize } from '@/src/lib/model/fileSize';
import { formatCount } from '@/src/lib/model/text';
import { useServices } from '@/src/lib/services/services';
import { useMembers } from '@/src/lib/sharing/useMembers';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { AddRow } from '../ListRow';
import { Notice } from '../Notice';
import { TabScrollView } from '../topic/TabScrollView';
import { FileRow } from './FileRow';

function describeRefusedFiles([firstName, ...otherNames]: string[]): string {
  return otherNames.length === 0
    ? `${firstName} wasn't added.`
    : `${firstName} and ${formatCount(otherNames.length, 'other')} weren't added.`;
}

export function FilesTab({ topicId }: { topicId: string }): ReactElement {
  const { mapId } = useEditor();
  const canEdit = useCanEdit();
  const hasFileStore = useServices().fileStore !== undefined;
  const members = useMembers(mapId);
  const attachments = useDocumentValue((document) => document.getAttachments(topicId));
  const { refusals, dismissRefusals, showSourceMenu } = useFilePicker(topicId);
  const canAdd = canEdit && hasFileStore;
  // The viewer is mounted above every screen, so it would stay open after access to the map is lost.
  useEffect(() => closeImageViewer, []);

  return (
    <View style={styles.tab}>
      {[...refusals].map(([reason, fileNames]) => (
        <View key={reason} style={styles.refusal}>
          <Notice
            icon="alert-circle-outline"
            tone="danger"
            title={reason}
            message={describeRefusedFiles(fileNames)}
            action={
              <IconButton
                icon="close"
                iconSize={20}
                tone="secondary"
                label="Dismiss"
                onPress={dismissRefusals}
              />
            }
          />
        </View>
      ))}
      <TabScrollView>
        {!hasFileStore && (
          <Notice
            icon="cloud-offline-outline"
            title="Files aren't available"
            message="This version of Offshoot has no file storage, so files can't be added or opened."
          />
        )}
        {hasFileStore && !canEdit && attachments.length === 0 && (
          <EmptyState
            headline="No files yet"
            accentSuffix="yet"
            message="When an editor adds one, you can open it here."
          />
        )}
        {(canAdd || attachments.length > 0) && (
          <Card>
            {attachments.map((attachment) => (
              <FileRow
                key={attachment.id}
                attachment={attachment}
                uploaderName={members.find(({ userId }) => userId === attachment.uploaderId)?.displayName}
              />
            ))}
            {canAdd && (
              <AddRow
                label="Add photo or document"
                countLabel={`${attachments.length} of ${LIMITS.filesPerTopic}`}
                onPress={showSourceMenu}
              />
            )}
          </Card>
        )}
        {canAdd && (
          <AppText variant="caption" tone="secondary">
            Up to {formatFileSize(LIMITS.fileSizeBytes)} each. Everyone on this map can open them.
          </AppText>
        )}
      </TabScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  refusal: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
