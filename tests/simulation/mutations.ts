import { TopicTree } from '@/src/lib/model/topicTree';

import { MemoryBackend } from './memoryBackend';

/** Returns a function that puts the original method back. */
function replaceMethod(prototype, name: string, createReplacement) {
  const original = prototype[name];
  prototype[name] = createReplacement(original);
  return () => {
    prototype[name] = original;
  };
}

/** Each disables one safeguard from outside the app, to show that the simulation notices its absence. */
export const MUTATIONS = {
  cursor: () =>
    replaceMethod(
      MemoryBackend.prototype,
      'commit',
      (commit) =>
        function commitWithoutCursor(userId, request) {
          const createPlan = (snapshot) => request.createPlan({ ...snapshot, cursor: 0 });
          return commit.call(this, userId, { ...request, createPlan });
        },
    ),
  'tree-repair': () => replaceMethod(TopicTree.prototype, 'findNodesToRepair', () => () => new Set()),
};
