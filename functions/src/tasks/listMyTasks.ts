import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { myTaskSchema, type MyTask } from '@/src/lib/model/api/tasks';
import { canEditContent } from '@/src/lib/model/mapInfo';

import type { Caller } from '../shared/callable';
import type { ServerContext } from '../shared/context';
import { getMapRef } from '../shared/maps';

/** Returns nothing unless `userId` can edit the map, and leaves out the tasks of deleted topics. */
async function readMapTasks(
  db: Firestore,
  userId: string,
  mapId: string,
  taskSnapshots: QueryDocumentSnapshot[],
): Promise<MyTask[]> {
  const mapRef = getMapRef(db, mapId);
  const map = (await mapRef.get()).data();
  if (!map || map.deleted || !canEditContent(map.roles[userId])) return [];

  const topicRefs = taskSnapshots.map(({ id }) => mapRef.collection('topics').doc(id));
  const topicSnapshots = await db.getAll(...topicRefs, { fieldMask: ['text', 'deleted'] });
  return taskSnapshots.flatMap((task, index) => {
    const topic = topicSnapshots[index]?.data();
    if (!topic || topic.deleted) return [];
    return myTaskSchema.parse({
      ...task.data(),
      mapId,
      topicId: task.id,
      topicText: topic.text,
    });
  });
}

export async function listMyTasks({ db }: ServerContext, { userId }: Caller): Promise<{ tasks: MyTask[] }> {
  const assignedTasks = await db.collectionGroup('tasks').where('assigneeId', '==', userId).get();
  const snapshotsByMapId = new Map<string, QueryDocumentSnapshot[]>();
  for (const task of assignedTasks.docs) {
    const mapId = task.ref.parent.parent?.id;
    if (mapId === undefined || task.get('deleted')) continue;
    const snapshots = snapshotsByMapId.get(mapId) ?? [];
    snapshots.push(task);
    snapshotsByMapId.set(mapId, snapshots);
  }
  const tasksByMap = await Promise.all(
    [...snapshotsByMapId].map(([mapId, snapshots]) => readMapTasks(db, userId, mapId, snapshots)),
  );
  return { tasks: tasksByMap.flat() };
}
