import { type Block, CONTENT_HEIGHT } from './blocks';
import { layOutContinuationTitle } from './sectionLayout';
import type { Typesetter } from './Typesetter';

const SECTION_GAP = 20;

export interface PositionedBlock {
  /** The distance from the top of the content area. */
  y: number;
  block: Block;
}

export interface SectionStart {
  title: string;
  pageIndex: number;
  y: number;
}

export class Paginator {
  private currentPage: PositionedBlock[] = [];
  private usedHeight = 0;
  readonly pages = [this.currentPage];
  readonly sectionStarts: SectionStart[] = [];

  constructor(private readonly typesetter: Typesetter) {}

  addSection(title: string, blocks: Block[]): void {
    if (this.usedHeight > 0) this.usedHeight += SECTION_GAP;
    groupBlocks(blocks).forEach((group, index) => {
      const groupHeight = group.reduce((sum, block) => sum + block.height, 0);
      if (this.usedHeight > 0 && !this.hasSpace(groupHeight)) {
        this.startPage(index > 0 ? title : null, group[0]?.tableHeader);
      }
      if (index === 0) {
        this.sectionStarts.push({ title, pageIndex: this.pages.length - 1, y: this.usedHeight });
      }
      for (const block of group) {
        // Only a group that is taller than a page breaks here.
        if (!this.hasSpace(block.height)) this.startPage(title, block.tableHeader);
        this.addBlock(block);
      }
    });
  }

  private hasSpace(height: number): boolean {
    return this.usedHeight + height <= CONTENT_HEIGHT;
  }

  private addBlock(block: Block): void {
    this.currentPage.push({ y: this.usedHeight, block });
    this.usedHeight += block.height;
  }

  private startPage(continuedTitle: string | null, tableHeader: Block | undefined): void {
    this.currentPage = [];
    this.usedHeight = 0;
    this.pages.push(this.currentPage);
    if (continuedTitle) this.addBlock(layOutContinuationTitle(this.typesetter, continuedTitle));
    if (tableHeader) this.addBlock(tableHeader);
  }
}

/** Returns the runs of blocks that belong on one page. */
function groupBlocks(blocks: Block[]): Block[][] {
  const groups: Block[][] = [];
  let group: Block[] = [];
  for (const block of blocks) {
    group.push(block);
    if (!block.isKeptWithNext) {
      groups.push(group);
      group = [];
    }
  }
  return group.length > 0 ? [...groups, group] : groups;
}
