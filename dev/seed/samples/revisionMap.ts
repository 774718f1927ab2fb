import type { BranchData } from '@/src/lib/model/branchData';

import { buildSampleContent, buildTask } from './sampleContent';

const MITOSIS_NOTE =
  '<p>One cell becomes <b>two identical</b> cells.</p>' +
  '<ol><li>Prophase</li><li>Metaphase</li><li>Anaphase</li><li>Telophase</li></ol>';

export function buildRevisionMap(ownerId: string): BranchData {
  return buildSampleContent(
    [
      { depth: 0, text: 'Biology revision', icon: 'school-outline' },
      { depth: 1, text: 'Cells', icon: 'ellipse-outline', side: 'right' },
      { depth: 2, text: 'Nucleus' },
      { depth: 3, text: 'Holds the DNA' },
      { depth: 2, text: 'Ribosomes' },
      { depth: 3, text: 'Build proteins' },
      { depth: 2, text: 'Chloroplasts' },
      { depth: 2, text: 'Mitochondria' },
      { depth: 1, text: 'Energy', icon: 'flash-outline', side: 'right' },
      { depth: 2, text: 'Respiration' },
      { depth: 3, text: 'Aerobic' },
      { depth: 3, text: 'Anaerobic' },
      { depth: 2, text: 'Enzymes', task: buildTask(ownerId, -2, { done: true }) },
      { depth: 2, text: 'Photosynthesis', note: '<p>Carbon dioxide + water → glucose + oxygen</p>' },
      { depth: 1, text: 'Cell division', icon: 'git-branch-outline', side: 'left' },
      { depth: 2, text: 'Mitosis', note: MITOSIS_NOTE },
      { depth: 2, text: 'Meiosis' },
      { depth: 2, text: 'Cell division recap', task: buildTask(ownerId, 0) },
      { depth: 1, text: 'Genetics', icon: 'flask-outline', side: 'left' },
      { depth: 2, text: 'Dominant and recessive' },
      { depth: 2, text: 'Punnett squares' },
      { depth: 1, text: 'Exam', icon: 'alarm-outline', side: 'left' },
      {
        depth: 2,
        text: 'Timed past paper',
        task: buildTask(ownerId, 12),
        links: ['https://example.org/biology/past-papers'],
      },
    ],
    { connections: [['Mitochondria', 'Aerobic', 'site of']] },
  );
}
