import type { ReactElement } from 'react';

import { useEditor } from '@/src/lib/editor/editorContext';
import { useDocumentScan } from '@/src/lib/editor/useDocumentScan';
import type { ExportOptions } from '@/src/lib/export/exportTypes';
import type { MapDocument } from '@/src/lib/model/mapDocument';
import { showMenu } from '@/src/lib/overlays/dialogs';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Toggle } from '../Toggle';

const PDF_GROUPINGS = {
  branch: { label: 'By branch', caption: 'Every topic, in reading order' },
  slide: { label: 'By slide', caption: 'One page for each slide of your presentation' },
};

function hasFoldedBranch(document: MapDocument): boolean {
  return [...document.getRecords('topics')].some(
    ({ id, collapsed }) => collapsed && document.getChildIds(id).length > 0,
  );
}

interface ExportOptionsFormProps {
  options: ExportOptions;
  onChange: (changes: Partial<ExportOptions>) => void;
}

/** The options of the selected format, if it has any. */
export function ExportOptionsForm({ options, onChange }: ExportOptionsFormProps): ReactElement | null {
  const hasFolds = useDocumentScan(useEditor().document, hasFoldedBranch);

  function showGroupingMenu(): void {
    showMenu({
      title: 'Pages',
      items: (['branch', 'slide'] as const).map((pdfGrouping) => ({
        ...PDF_GROUPINGS[pdfGrouping],
        selected: pdfGrouping === options.pdfGrouping,
        onPress: () => onChange({ pdfGrouping }),
      })),
    });
  }

  if (options.format === 'pdf') {
    return (
      <Card>
        <ListRow
          icon="albums-outline"
          title="Pages"
          trailing={<AppText tone="secondary">{PDF_GROUPINGS[options.pdfGrouping].label}</AppText>}
          chevron
          onPress={showGroupingMenu}
        />
        <ListRow
          icon="document-text-outline"
          title="Include notes and links"
          trailing={
            <Toggle
              label="Include notes and links"
              value={options.pdfIncludesNotes}
              onChange={(pdfIncludesNotes) => onChange({ pdfIncludesNotes })}
            />
          }
        />
      </Card>
    );
  }
  if (options.format !== 'png' || !hasFolds) return null;
  return (
    <Card>
      <ListRow
        icon="git-network-outline"
        title="Unfold all branches"
        trailing={
          <Toggle
            label="Unfold all branches"
            value={options.unfoldsBranches}
            onChange={(unfoldsBranches) => onChange({ unfoldsBranches })}
          />
        }
      />
    </Card>
  );
}
