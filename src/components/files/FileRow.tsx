import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/tokens';
import { useIsWindowNarrow } from '@/src/lib/device/windowSize';
import { useCanEdit, useEditor, useSessionStatus } from '@/src/lib/editor/editorContext';
import { getAttachmentCaption } from '@/src/lib/files/attachmentCaption';
import { getFileKey, getFileRef } from '@/src/lib/files/fileRef';
import { useUploadState } from '@/src/lib/files/filesContext';
import { useAttachmentActions } from '@/src/lib/files/useAttachmentActions';
import { removeAttachment } from '@/src/lib/model/commands/attachments';
import { updateRecordPatch } from '@/src/lib/model/patch';
import type { Attachment } from '@/src/lib/model/records';
import { showMenu } from '@/src/lib/overlays/dialogs';
import { useServices } from '@/src/lib/services/services';

import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { ProgressBar } from '../ProgressBar';
import { RetryButton } from '../RetryButton';
import { FileThumbnail } from './FileThumbnail';

interface FileRowProps {
  attachment: Attachment;
  uploaderName: string | undefined;
}

export function FileRow({ attachment, uploaderName }: FileRowProps): ReactElement {
  const { id, fileName, sizeBytes, status } = attachment;
  const editor = useEditor();
  const canEdit = useCanEdit();
  const { fileStore } = useServices();
  const isOffline = useSessionStatus((sessionStatus) => sessionStatus.isOffline);
  const fileKey = getFileKey(getFileRef(editor.mapId, attachment));
  const isLocalUpload = useUploadState(({ jobStates }) => jobStates.has(fileKey));
  const sentBytes = useUploadState(({ progress }) => (progress?.key === fileKey ? progress.sentBytes : 0));
  const { isLoading, runAction } = useAttachmentActions(editor.mapId, attachment);
  const isWindowNarrow = useIsWindowNarrow();

  const canOpen = isLocalUpload || (status === 'ready' && fileStore !== undefined);
  const canRetry = canEdit && isLocalUpload && status === 'failed';
  const canCancel = canEdit && isLocalUpload && (status === 'pending' || status === 'uploading');
  // In a narrow window, the thumbnail and Retry together leave no width for `fileName`.
  const showsThumbnail = !(canRetry && isWindowNarrow);

  function retryUpload(): void {
    editor.session.submit([updateRecordPatch('attachments', id, { status: 'pending' })]);
  }

  function removeFile(): void {
    editor.execute(removeAttachment(attachment));
    editor.showUndoToast(canCancel ? 'Upload cancelled' : 'File removed');
  }

  function showActions(): void {
    showMenu({
      title: fileName,
      items: [
        canOpen && { label: 'Open', icon: 'open-outline', onPress: () => runAction('open') },
        canOpen && { label: 'Save', icon: 'download-outline', onPress: () => runAction('save') },
        canOpen && { label: 'Share', icon: 'share-outline', onPress: () => runAction('share') },
        canEdit && { label: 'Remove', icon: 'trash-outline', destructive: true, onPress: removeFile },
      ],
    });
  }

  return (
    <ListRow
      title={fileName}
      caption={getAttachmentCaption(attachment, { uploaderName, isLocalUpload, sentBytes, isOffline })}
      captionTone={status === 'failed' ? 'danger' : 'secondary'}
      leading={showsThumbnail && <FileThumbnail mapId={editor.mapId} attachment={attachment} />}
      trailing={isLoading && <ActivityIndicator aria-label="Downloading" color={colors.accent} />}
      onPress={canOpen ? () => runAction('open') : undefined}
      action={
        <View style={styles.actions}>
          {canRetry && <RetryButton accessibilityLabel={`Retry ${fileName}`} onPress={retryUpload} />}
          {canCancel && (
            <IconButton
              icon="close"
              iconSize={20}
              tone="secondary"
              label={`Cancel upload of ${fileName}`}
              onPress={removeFile}
            />
          )}
          {!canCancel && (canOpen || canEdit) && (
            <IconButton
              icon="ellipsis-horizontal"
              iconSize={20}
              tone="secondary"
              label={`Actions for ${fileName}`}
              onPress={showActions}
            />
          )}
        </View>
      }
    >
      {isLocalUpload && status === 'uploading' && (
        <View style={styles.progress}>
          <ProgressBar label="Upload progress" fraction={sentBytes / Math.max(sizeBytes, 1)} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center' },
  progress: { marginTop: spacing.xs },
});
