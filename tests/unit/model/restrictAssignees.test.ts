import { restrictAssignees } from '@/src/lib/model/commands/restrictAssignees';
import { createBranchData } from '@/tests/support/branchData';

test('restrictAssignees keeps only assignees who can edit the target map', () => {
  const data = createBranchData(['A', 'B', 'C'], {
    A: { task: { assigneeId: 'sam' } },
    B: { task: { assigneeId: 'jo' } },
    C: { task: { assigneeId: 'ana' } },
  });
  const { topics } = restrictAssignees(data, { sam: 'owner', jo: 'viewer' });
  expect(topics.map(({ task }) => task.assigneeId)).toEqual(['sam', null, null]);
});
