import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/tokens';
import { startConnecting } from '@/src/lib/editor/connectionActions';
import { deleteTopic } from '@/src/lib/editor/deleteTopic';
import type { Editor } from '@/src/lib/editor/editor';
import { useEditor, useEditorState } from '@/src/lib/editor/editorContext';
import type { EditorState } from '@/src/lib/editor/editorState';
import { ROOT_TOPIC_ID } from '@/src/lib/model/records';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

type SelectionKind = 'none' | 'root' | 'branch';

interface ToolbarAction {
  label: string;
  icon: IconName;
  disabledFor: SelectionKind[];
  runAction: (editor: Editor, topicId: string) => void;
}

const ACTIONS: ToolbarAction[] = [
  {
    label: 'Child',
    icon: 'git-branch-outline',
    disabledFor: [],
    runAction: (editor, topicId) => editor.textEntry.addRelative(topicId, 'child'),
  },
  {
    label: 'Sibling',
    icon: 'add-circle-outline',
    disabledFor: ['none', 'root'],
    runAction: (editor, topicId) => editor.textEntry.addRelative(topicId, 'sibling'),
  },
  {
    label: 'Edit',
    icon: 'create-outline',
    disabledFor: ['none'],
    runAction: (editor, topicId) => editor.textEntry.editTopic(topicId),
  },
  {
    label: 'Style',
    icon: 'color-palette-outline',
    disabledFor: ['none'],
    runAction: (editor, topicId) => {
      editor.openSheet({ kind: 'style', topicId });
      editor.goToTopic(topicId);
    },
  },
  {
    label: 'Attach',
    icon: 'attach-outline',
    disabledFor: ['none'],
    runAction: (editor, topicId) => editor.openSheet({ kind: 'details', topicId, tab: 'note' }),
  },
  { label: 'Connect', icon: 'git-compare-outline', disabledFor: [], runAction: startConnecting },
  {
    label: 'Delete',
    icon: 'trash-outline',
    disabledFor: ['none', 'root'],
    runAction: (editor, topicId) => void deleteTopic(editor, topicId),
  },
];

function getSelectionKind({ selectedTopicId }: EditorState): SelectionKind {
  if (selectedTopicId === null) return 'none';
  return selectedTopicId === ROOT_TOPIC_ID ? 'root' : 'branch';
}

export function EditorToolbar(): ReactElement {
  const editor = useEditor();
  const selectionKind = useEditorState(getSelectionKind);
  return (
    <View role="toolbar" aria-label="Topic tools" style={styles.toolbar}>
      {ACTIONS.map(({ label, icon, disabledFor, runAction }, index) => (
        <Touchable
          key={label}
          aria-label={label}
          feedback="shrink"
          disabled={disabledFor.includes(selectionKind)}
          onPress={() =>
            runAction(editor, editor.state.selectedTopicId ?? editor.state.focusTopicId ?? ROOT_TOPIC_ID)
          }
          style={styles.action}
        >
          <Icon name={icon} tone={index === 0 ? 'accent' : 'primary'} />
          <AppText
            variant="caption"
            tone={index === 0 ? 'accent' : 'secondary'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.toolbar,
  },
  action: { flexGrow: 1, flexShrink: 1, height: 62, alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 12 },
});
