import { inspect } from 'node:util';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  where,
} from 'firebase/firestore';

import { ENTITIES } from '@/src/lib/model/records';

import { ACCESS_TABLE } from './accessTable';
import { ALLOWED_COMMITS, DENIED_COMMITS } from './commitTable';
import { FIELD_TABLE } from './fieldTable';
import { ACTORS, MAP, MAP_ID } from './support/documents';
import { createRulesDatabase } from './support/rulesDatabase';

const { getClient, writeDocuments } = createRulesDatabase();

const SIGNED_IN_ACTORS = ACTORS.filter((actor) => actor !== 'signedOut');

const OPERATIONS = {
  get: (actor, row) => getDoc(doc(getClient(actor), row.collection, row.id)),
  list: (actor, row) => getDocs(collection(getClient(actor), row.collection)),
  create: (actor, row) => {
    const [id, fields] = row.buildNew(actor);
    return writeDocuments(actor, { [`${row.collection}/${id}`]: fields });
  },
  update: (actor, row) => writeDocuments(actor, { [`${row.collection}/${row.id}`]: row.changes }),
  delete: (actor, row) => deleteDoc(doc(getClient(actor), row.collection, row.id)),
};

const formatValue = (value) =>
  inspect(value, { maxStringLength: 40, maxArrayLength: 1, breakLength: Infinity });

function commitToMap(actor, fieldsByPath) {
  const entries = Object.entries(fieldsByPath).map(([path, fields]) => [`${MAP}/${path}`, fields]);
  return writeDocuments(actor, Object.fromEntries(entries));
}

describe.each(ACCESS_TABLE)('access to $collection/$id', (row) => {
  for (const [operation, runOperation] of Object.entries(OPERATIONS)) {
    for (const actor of ACTORS) {
      if (row.allowed[operation]?.includes(actor)) {
        test(`${actor} can ${operation}`, () => assertSucceeds(runOperation(actor, row)));
      } else {
        test(`${actor} cannot ${operation}`, () => assertFails(runOperation(actor, row)));
      }
    }
  }
});

describe.each(FIELD_TABLE)('$actor writing $path', ({ actor, path, baseFields, fields }) => {
  for (const [field, { valid, invalid }] of Object.entries(fields)) {
    const writeValue = (value) => writeDocuments(actor, { [path]: { ...baseFields, [field]: value } });
    for (const value of valid)
      test(`accepts ${field} = ${formatValue(value)}`, () => assertSucceeds(writeValue(value)));
    for (const value of invalid)
      test(`refuses ${field} = ${formatValue(value)}`, () => assertFails(writeValue(value)));
  }
});

describe('commits', () => {
  test.each(ALLOWED_COMMITS)('%s can %s', (actor, _description, fieldsByPath) =>
    assertSucceeds(commitToMap(actor, fieldsByPath)),
  );

  test.each(DENIED_COMMITS)('%s cannot %s', (actor, _description, fieldsByPath) =>
    assertFails(commitToMap(actor, fieldsByPath)),
  );

  test("an edit cannot keep the previous edit's stamp", async () => {
    await writeDocuments('editor', { [`${MAP}/topics/a`]: { text: 'First' } });
    await assertFails(
      writeDocuments('editor', { [`${MAP}/topics/a`]: { text: 'Second' } }, { isStamped: false }),
    );
  });
});

describe('queries', () => {
  const queryMaps = (actor, constraint) => getDocs(query(collection(getClient(actor), 'maps'), constraint));

  test.each(SIGNED_IN_ACTORS)('%s can list their own maps', (actor) =>
    assertSucceeds(queryMaps(actor, where('memberIds', 'array-contains', actor))),
  );

  test.each(ACTORS.filter((actor) => actor !== 'owner'))("%s cannot list the owner's maps", (actor) =>
    assertFails(queryMaps(actor, where('memberIds', 'array-contains', 'owner'))),
  );

  test.each(ACTORS)('%s cannot list published maps', (actor) =>
    assertFails(queryMaps(actor, where('isPublished', '==', true))),
  );

  test.each(SIGNED_IN_ACTORS)('%s can get their own membership, whether or not it exists', (actor) =>
    assertSucceeds(getDoc(doc(getClient(actor), MAP, 'members', actor))),
  );

  describe.each(ACTORS)('collection groups, as %s', (actor) => {
    test.each([
      ...ENTITIES.map((entity) => [entity, 'mapId', MAP_ID]),
      ['tasks', 'assigneeId', actor],
      ['members', 'userId', actor],
      ['presence', 'userId', actor],
      ['invites', 'inviteEmail', `${actor}@example.com`],
      ['cursors', 'sequence', 1],
    ])('cannot query %s by %s', (group, field, value) =>
      assertFails(getDocs(query(collectionGroup(getClient(actor), group), where(field, '==', value)))),
    );
  });
});
