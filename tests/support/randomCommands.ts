import fc from 'fast-check';

import { acceptCommand } from '@/src/lib/model/commandResult';
import { addConnection, deleteConnection, setConnectionLabel } from '@/src/lib/model/commands/connections';
import {
  deleteBranch,
  setTextField,
  setTopicCollapsed,
  styleTopic,
} from '@/src/lib/model/commands/editTopic';
import { extractBranch } from '@/src/lib/model/commands/extractBranch';
import { addTopic, insertBranch } from '@/src/lib/model/commands/insertBranch';
import { moveTopic, positionTopic, resetBranchLayout } from '@/src/lib/model/commands/moveTopic';
import { indentTopic, outdentTopic, shiftTopic, switchBranchSide } from '@/src/lib/model/commands/stepTopic';
import { getOutlineRows } from '@/src/lib/model/outlineRows';
import { changeListPatch, createRecordPatch, deleteRecordPatch } from '@/src/lib/model/patch';
import { getConnectionId } from '@/src/lib/model/records';

const COMMAND_BUILDERS = [
  ({ document, topicId, value, generateId }) =>
    addTopic(document, generateId(), { parentId: topicId, index: value }, `t${value}`),
  ({ document, topicId, generateId }) => addTopic(document, generateId(), { parentId: topicId }),
  ({ document, topicId, value }) => setTextField(document, topicId, 'text', `text ${value}`),
  ({ document, topicId, value }) => setTextField(document, topicId, 'note', `<p>${value}</p>`),
  ({ document, topicId }) => deleteBranch(document, topicId),
  ({ document, topicId, otherId, value }) =>
    moveTopic(document, topicId, { parentId: otherId, index: value }),
  ({ document, topicId, value }) => positionTopic(document, topicId, { x: value * 50 - 100, y: 40 }),
  ({ document, topicId }) => resetBranchLayout(document, topicId),
  ({ document, topicId }) => indentTopic(document, topicId),
  ({ document, topicId }) => outdentTopic(document, topicId),
  ({ document, topicId, value }) => shiftTopic(document, topicId, value % 2 ? 'up' : 'down'),
  ({ document, topicId }) => switchBranchSide(document, topicId),
  ({ document, topicId, value }) => setTopicCollapsed(document, topicId, value > 0),
  ({ document, topicId, value }) =>
    styleTopic(document, topicId, { fillColor: `#00000${value}` }, value % 2 ? 'topic' : 'branch'),
  ({ document, topicId, otherId }) => addConnection(document, topicId, otherId),
  ({ document, topicId, otherId, value }) =>
    setConnectionLabel(document, getConnectionId(topicId, otherId), `label ${value}`),
  ({ document }) => deleteConnection(document, document.getConnections()[0]?.id),
  ({ document, topicId, otherId, generateId }) =>
    insertBranch(document, extractBranch(document, 'map', topicId), { parentId: otherId }, generateId),
  ({ document, topicId, value }) =>
    acceptCommand([
      document.getTask(topicId)
        ? deleteRecordPatch('tasks', topicId)
        : createRecordPatch('tasks', topicId, { topicId, done: value > 1 }),
    ]),
  ({ document, topicId, value }) => {
    const link = `https://example.com/${value}`;
    const action = document.getTopic(topicId).links.includes(link) ? 'remove' : 'add';
    return acceptCommand([changeListPatch(topicId, { field: 'links', action, value: link })]);
  },
];

export const commandArbitrary = fc.record({
  builderIndex: fc.nat(COMMAND_BUILDERS.length - 1),
  topicIndex: fc.nat(50),
  otherIndex: fc.nat(50),
  value: fc.nat(4),
});

/** The patches of a generated command on `document`: none when it is refused. */
export function buildCommandPatches(document, { builderIndex, topicIndex, otherIndex, value }, generateId) {
  const topicIds = getOutlineRows(document).map(({ topic }) => topic.id);
  const topicId = topicIds[topicIndex % topicIds.length];
  const otherId = topicIds[otherIndex % topicIds.length];
  const result = COMMAND_BUILDERS[builderIndex]({ document, topicId, otherId, value, generateId });
  return result.ok ? result.patches : [];
}

export function createSequentialIds(prefix = 'id') {
  let count = 0;
  return () => `${prefix}${(count += 1)}`;
}
