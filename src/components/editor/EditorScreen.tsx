import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import {
  EditorContext,
  useEditor,
  useEditorState,
  useSessionStatus,
  useThemeId,
} from '@/src/lib/editor/editorContext';
import { useExitOnAccessLoss } from '@/src/lib/editor/useExitOnAccessLoss';
import { useLaunchAction } from '@/src/lib/editor/useLaunchAction';
import { useOpenEditor } from '@/src/lib/editor/useOpenEditor';
import { documentIdSchema } from '@/src/lib/model/api/endpoint';

import { DeferredMount } from '../DeferredMount';
import { Presentation } from '../present/Presentation';
import { PresenceSync } from '../share/PresenceSync';
import { EditorPlaceholder } from './EditorPlaceholder';
import { EditorWorkspace } from './EditorWorkspace';

function LoadedEditor(): ReactElement {
  const editor = useEditor();
  const themeId = useThemeId();
  const isPresenting = useEditorState((state) => state.isPresenting);
  // A presentation fixes its slides when it starts, so it waits for the whole map.
  const isComplete = useSessionStatus((status) => status.isComplete);
  useLaunchAction();
  if (!isPresenting || !isComplete) return <EditorWorkspace />;
  return (
    <Presentation
      document={editor.document}
      themeId={themeId}
      onExit={() => editor.store.setState({ isPresenting: false })}
    />
  );
}

function EditorContent(): ReactElement {
  const phase = useSessionStatus((status) => status.phase);
  const title = useSessionStatus((status) => status.map?.title);
  useExitOnAccessLoss();
  if (phase !== 'ready') return <EditorPlaceholder phase={phase} title={title} />;
  return (
    <>
      <LoadedEditor />
      <DeferredMount>
        <PresenceSync />
      </DeferredMount>
    </>
  );
}

function MapEditor({ mapId }: { mapId: string }): ReactElement {
  const editor = useOpenEditor(mapId);
  // A preloaded map's editor is normally ready before the placeholder would mount.
  if (!editor)
    return (
      <DeferredMount>
        <EditorPlaceholder phase="loading" />
      </DeferredMount>
    );
  return (
    <EditorContext value={editor}>
      <EditorContent />
    </EditorContext>
  );
}

export function EditorScreen(): ReactElement {
  const mapId = documentIdSchema.safeParse(useLocalSearchParams().id).data;
  return mapId ? <MapEditor key={mapId} mapId={mapId} /> : <EditorPlaceholder phase="denied" />;
}
