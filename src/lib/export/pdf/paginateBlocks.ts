import type { Block } from './pdfTypes';

export function getTotalHeight(blocks: readonly Block[]): number {
  return blocks.reduce((sum, { marginTop, height }) => sum + marginTop + height, 0);
}

/** Fills pages of `pageHeight` in order. */
export function paginateBlocks(blocks: readonly Block[], pageHeight: number): Block[][] {
  const pages: Block[][] = [];
  let group: Block[] = [];
  for (const block of blocks) {
    group.push(group.length === 0 ? block : { ...block, marginTop: 0 });
    if (block.keepsWithNext) continue;
    const page = pages.at(-1);
    if (page && getTotalHeight([...page, ...group]) <= pageHeight) page.push(...group);
    else pages.push(group.map((member, index) => (index === 0 ? { ...member, marginTop: 0 } : member)));
    group = [];
  }
  return pages;
}
