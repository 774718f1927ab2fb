import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';

import { LIMITS } from '@/constants/limits';
import { acceptCommand } from '@/src/lib/model/commandResult';
import { addAttachment, removeAttachment } from '@/src/lib/model/commands/attachments';
import { setTextField } from '@/src/lib/model/commands/editTopic';
import { insertBranch } from '@/src/lib/model/commands/insertBranch';
import { moveTopic } from '@/src/lib/model/commands/moveTopic';
import { populateMap } from '@/src/lib/model/commands/populateMap';
import { clearSlides, moveSlide, toggleSlide } from '@/src/lib/model/commands/slides';
import { addTask, updateTask } from '@/src/lib/model/commands/tasks';
import {
  discardTextVersions,
  findTextConflicts,
  restoreTextVersion,
} from '@/src/lib/model/commands/textVersions';
import { canEditContent } from '@/src/lib/model/mapInfo';
import { createRecordPatch } from '@/src/lib/model/patch';
import { ROOT_TOPIC_ID, TEXT_FIELDS } from '@/src/lib/model/records';
import { createBranchData } from '@/tests/support/branchData';
import { buildCommandPatches, commandArbitrary } from '@/tests/support/randomCommands';

import { assertTopicsReachRootOnce } from './invariants';

/** Edits concentrate on this many topics, so that they conflict often. */
const CONTENDED_TOPIC_COUNT = 8;
/** Enough to overflow a listener. */
const LARGE_PASTE_TOPIC_COUNT = 110;

function expandWeights(weightedItems) {
  return weightedItems.flatMap(([weight, item]) => Array(weight).fill(item));
}

function buildGeneratedCommand({ document, random }) {
  const [command] = fc.sample(commandArbitrary, {
    seed: random.nextInteger(0, 2 ** 30),
    numRuns: 1,
    unbiased: true,
  });
  return acceptCommand(buildCommandPatches(document, command, random.nextId));
}

/** Also types into topics that a teammate has deleted, as an open text field does. */
function buildTyping({ document, random }) {
  const { id } = random.pickItem([...document.getRecords('topics')].slice(0, CONTENDED_TOPIC_COUNT));
  return setTextField(document, id, random.pickItem(TEXT_FIELDS), `typed ${random.nextId()}`);
}

function buildMove({ document, pickTopicId }) {
  return moveTopic(document, pickTopicId(), { parentId: pickTopicId() });
}

function buildTaskCommand({ document, random, userId, pickTopicId }) {
  const topicId = pickTopicId();
  if (!document.getTask(topicId)) return addTask(document, topicId, userId);
  return updateTask(document, topicId, { done: random.nextBoolean(), priority: random.nextInteger(1, 3) });
}

function buildAttachmentCommand({ document, random, userId, mapId, pickTopicId }) {
  const topicId = pickTopicId();
  const [attachment] = document.getAttachments(topicId);
  if (attachment && random.nextBoolean()) return removeAttachment(attachment);
  const file = { fileName: 'plan.txt', mime: 'text/plain', sizeBytes: 10 };
  return addAttachment(document, mapId, { ...file, id: random.nextId(), topicId, uploaderId: userId });
}

function buildSlideCommand({ document, random, pickTopicId }) {
  return random.pickItem([toggleSlide, toggleSlide, moveSlide, clearSlides])(document, pickTopicId(), 0);
}

function buildVersionCommand({ document, random }) {
  const versions = random.pickItem(findTextConflicts(document))?.versions ?? [];
  const shouldRestore = versions.length > 0 && random.nextBoolean();
  return shouldRestore
    ? restoreTextVersion(document, versions[0], random.nextId)
    : discardTextVersions(versions);
}

function buildPaste({ document, random, pickTopicId }) {
  const length = random.nextBoolean(0.15) ? LARGE_PASTE_TOPIC_COUNT : 3;
  const data = createBranchData(
    Array.from({ length }, (_, index) => (index === 0 ? 'Pasted' : `  Pasted ${index}`)),
  );
  return insertBranch(document, data, { parentId: pickTopicId() }, random.nextId);
}

/** Bypasses the command's own check, so that the server has to refuse it. */
function buildInvalidTopic({ random }) {
  const fields = { parentId: ROOT_TOPIC_ID, text: 'x'.repeat(LIMITS.topicTextLength + 1) };
  return acceptCommand([createRecordPatch('topics', random.nextId(), fields)]);
}

const COMMAND_BUILDERS = expandWeights([
  [20, buildGeneratedCommand],
  [8, buildTyping],
  [4, buildMove],
  [2, buildTaskCommand],
  [2, buildAttachmentCommand],
  [1, buildSlideCommand],
  [1, buildVersionCommand],
  [1, buildPaste],
  [1, buildInvalidTopic],
]);

function canEdit(client) {
  return client.session !== null && client.status.phase === 'ready' && canEditContent(client.status.role);
}

function runCommand(client, { random, mapId }) {
  if (!canEdit(client)) return;
  const { document, userId } = client;
  const topics = [...document.getRecords('topics')]
    .filter(({ deleted }) => !deleted)
    .slice(0, CONTENDED_TOPIC_COUNT);
  const pickTopicId = () => random.pickItem(topics).id;
  client.execute(random.pickItem(COMMAND_BUILDERS)({ document, random, userId, mapId, pickTopicId }));
}

function undoStep(client) {
  if (canEdit(client)) client.history.undo();
}

function redoStep(client) {
  if (canEdit(client)) client.history.redo();
}

function renameMap(client, { random }) {
  if (canEdit(client) && client.status.role === 'owner')
    client.session.updateMap({ title: `Map ${random.nextId()}` });
}

/** The new map is never opened, so its queue has to drain in the background. */
function createOtherMap(client, { random }) {
  const { patches } = populateMap(createBranchData(['Other', '  One', '  Two']), random.nextId);
  void client.engine
    .createMap({ title: 'Other', patches })
    .then((mapId) => client.recordSubmissions(mapId, patches));
}

function toggleNetwork(client, { random }) {
  client.setOnline(!client.isOnline || random.nextBoolean(0.4));
  // The device does not always notice a change.
  if (random.nextBoolean()) client.engine.reconnect(client.isOnline);
}

function skewClock(client, { random }) {
  client.clock.skewMs = random.nextInteger(-400 * millisecondsInDay, 400 * millisecondsInDay);
}

async function changeRole({ userId }, { backend, random, mapId, roles }) {
  if (roles.get(userId) === 'owner') return;
  roles.set(
    userId,
    roles.get(userId) === 'editor' ? random.pickItem(['editor', 'editor', 'viewer', null]) : 'editor',
  );
  await backend.setRole(mapId, userId, roles.get(userId));
}

const ACTIONS = expandWeights([
  [62, runCommand],
  [9, undoStep],
  [4, redoStep],
  [1, renameMap],
  [1, createOtherMap],
  [12, toggleNetwork],
  [4, (client) => client.crash()],
  [2, (client) => client.closeMap()],
  [2, skewClock],
  [3, changeRole],
]);

/** Runs a random action on a random client. A client that crashed or closed the map reopens it instead. */
export async function runRandomAction(simulation) {
  const { clients, random, mapId } = simulation;
  const client = random.pickItem(clients);
  if (!client.session) {
    if (!client.engine) client.launch();
    client.openMap(mapId);
    return;
  }
  if (client.status.isComplete) assertTopicsReachRootOnce(client.document);
  await random.pickItem(ACTIONS)(client, simulation);
}
