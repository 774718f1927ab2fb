import { useMapActions } from '@/src/lib/maps/useMapActions';
import { ROOT_TOPIC_ID } from '@/src/lib/model/records';
import { showMenu } from '@/src/lib/overlays/dialogs';
import { showToast } from '@/src/lib/overlays/toasts';
import { useExportAccess } from '@/src/lib/plans/useExportAccess';

import { useEditor } from './editorContext';
import { resetLayout } from './topicMenu';

interface MapMenu {
  showMapMenu: () => void;
  renameMap: () => void;
}

export function useMapMenu(): MapMenu {
  const editor = useEditor();
  const mapActions = useMapActions();
  const requestExportAccess = useExportAccess();

  function renameMap(): void {
    editor.textEntry.finishEntry();
    const { map, role } = editor.session.getStatus();
    if (!map) return;
    if (role === 'owner') void mapActions.renameMap(map);
    else showToast(`Only the owner, ${map.ownerName}, can rename this map.`);
  }

  async function openExport(): Promise<void> {
    if (await requestExportAccess()) editor.openSheet({ kind: 'export' });
  }

  function showMapMenu(): void {
    editor.textEntry.finishEntry();
    const { map } = editor.session.getStatus();
    if (!map) return;
    const { canEdit } = editor;
    showMenu({
      title: map.title,
      items: [
        { label: 'Share', icon: 'people-outline', onPress: () => editor.openSheet({ kind: 'share' }) },
        {
          label: 'Present',
          icon: 'play-outline',
          onPress: () => editor.store.setState({ isPresenting: true }),
        },
        canEdit && {
          label: 'Slides',
          icon: 'albums-outline',
          onPress: () => editor.openSheet({ kind: 'slides' }),
        },
        { label: 'Export', icon: 'share-outline', onPress: () => void openExport() },
        {
          label: 'Everything attached',
          icon: 'attach-outline',
          onPress: () => editor.openSheet({ kind: 'attached' }),
        },
        canEdit && {
          label: 'Theme',
          icon: 'color-palette-outline',
          onPress: () => editor.openSheet({ kind: 'theme' }),
        },
        canEdit && {
          label: 'Tidy',
          icon: 'sparkles-outline',
          onPress: () => resetLayout(editor, ROOT_TOPIC_ID),
        },
        canEdit && { label: 'Rename', icon: 'create-outline', onPress: renameMap },
        {
          label: 'Duplicate map',
          icon: 'duplicate-outline',
          onPress: () => void mapActions.duplicateMap(map),
        },
        canEdit && {
          label: 'Recovered',
          icon: 'time-outline',
          onPress: () => editor.openSheet({ kind: 'recovered' }),
        },
      ],
    });
  }

  return { showMapMenu, renameMap };
}
