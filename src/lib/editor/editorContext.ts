import { createContext, use, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { MapDocument } from '@/src/lib/model/mapDocument';
import { canEditContent, DEFAULT_THEME_ID } from '@/src/lib/model/mapInfo';
import type { MapSessionStatus } from '@/src/lib/sync/mapSessionTypes';

import type { Editor } from './editor';
import type { EditorState } from './editorState';

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = use(EditorContext);
  if (!editor) throw new Error('useEditor requires an EditorContext provider');
  return editor;
}

export function useEditorState<Value>(select: (state: EditorState) => Value): Value {
  return useStore(useEditor().store, select);
}

/** `select` must return a primitive or a part of the status, not a new object. */
export function useSessionStatus<Value>(select: (status: MapSessionStatus) => Value): Value {
  const { session } = useEditor();
  return useSyncExternalStore(session.subscribe, () => select(session.getStatus()));
}

export function useCanEdit(): boolean {
  return useSessionStatus(({ role }) => canEditContent(role));
}

/** Re-renders when the selected value changes by shallow comparison. `select` runs on every change and render. */
export function useDocumentValue<Value>(select: (document: MapDocument) => Value): Value {
  const { document } = useEditor();
  const selectShallow = useShallow(select);
  return useSyncExternalStore(document.subscribe, () => selectShallow(document));
}

export function useThemeId(): string {
  return useSessionStatus(({ map }) => map?.themeId ?? DEFAULT_THEME_ID);
}
