import { getNotePlainText } from '@/src/lib/model/notes/noteText';

import { getTargetKey, type Change } from '../queue/pendingOp';

export interface TypedText {
  kind: 'text' | 'note' | 'link' | 'label' | 'title';
  /** Plain text. */
  value: string;
}

export interface ChangesDescription {
  /** The final value of everything that was typed. */
  texts: TypedText[];
  /** Changed documents that hold no typed text. */
  otherChangeCount: number;
}

function getTypedValues(change: Change): Partial<Record<TypedText['kind'], string>> {
  switch (change.entity) {
    case 'map':
      return { title: change.fields.title };
    case 'connections':
      return { label: change.fields.label };
    case 'topics':
      return { text: change.fields.text, note: change.fields.note };
    default:
      return {};
  }
}

function getAddedLinks(change: Change): readonly string[] {
  if (change.entity !== 'topics') return [];
  const { listChange, fields } = change;
  return listChange?.field === 'links' && listChange.action === 'add'
    ? [listChange.value]
    : (fields.links ?? []);
}

export function describeChanges(changes: readonly Change[]): ChangesDescription {
  const textsByTargetKey = new Map<string, Map<string, TypedText>>();
  for (const change of changes) {
    const targetTexts = textsByTargetKey.get(getTargetKey(change)) ?? new Map<string, TypedText>();
    textsByTargetKey.set(getTargetKey(change), targetTexts);
    for (const [kind, value] of Object.entries(getTypedValues(change))) {
      if (value !== undefined) targetTexts.set(kind, { kind: kind as TypedText['kind'], value });
    }
    getAddedLinks(change).forEach((link) => targetTexts.set(link, { kind: 'link', value: link }));
  }
  const textsByTarget = [...textsByTargetKey.values()].map((targetTexts) =>
    [...targetTexts.values()]
      .map(({ kind, value }) => ({ kind, value: kind === 'note' ? getNotePlainText(value) : value }))
      .filter(({ value }) => value.trim() !== ''),
  );
  return {
    texts: textsByTarget.flat(),
    otherChangeCount: textsByTarget.filter((texts) => texts.length === 0).length,
  };
}
