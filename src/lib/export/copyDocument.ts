import { MapDocument } from '@/src/lib/model/mapDocument';
import { ENTITIES, type Topic } from '@/src/lib/model/records';

/** A copy that later edits do not reach, with `topicFields` set on every topic. */
export function copyDocument(source: MapDocument, topicFields: Partial<Topic>): MapDocument {
  const copy = new MapDocument();
  // Recovered texts are left out, because their badge means nothing outside the app.
  const entities = ENTITIES.filter((entity) => entity !== 'recovered');
  copy.setRecords(
    entities.flatMap((entity) =>
      [...source.getRecords(entity)].map((record) => ({
        entity,
        id: record.id,
        record: entity === 'topics' ? { ...record, ...topicFields } : record,
      })),
    ),
  );
  return copy;
}
