from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field

from reports.pdf.drawing import Block
from reports.pdf.geometry import CONTENT_HEIGHT
from reports.pdf.layout import lay_out_continuation_title

SECTION_GAP = 20


@dataclass
class Page:
    # Each block with its distance from the top of the content area.
    blocks: list[tuple[float, Block]] = field(default_factory=list)
    used_height: float = 0

    def add_block(self, block: Block) -> None:
        self.blocks.append((self.used_height, block))
        self.used_height += block.height


@dataclass(frozen=True)
class SectionStart:
    page_index: int
    y: float


class Paginator:
    def __init__(self) -> None:
        self.pages = [Page()]
        self.section_starts: list[SectionStart] = []

    def add_section(self, title: str, blocks: Iterable[Block]) -> None:
        if self.pages[-1].blocks:
            self.pages[-1].used_height += SECTION_GAP
        for index, group in enumerate(_group_blocks(blocks)):
            if self.pages[-1].blocks and not self._has_space(sum(block.height for block in group)):
                self._start_page(group[0], continued_title=title if index > 0 else None)
            if index == 0:
                self.section_starts.append(SectionStart(len(self.pages) - 1, self.pages[-1].used_height))
            for block in group:
                # Only a group that is taller than a page breaks here.
                if not self._has_space(block.height):
                    self._start_page(block, continued_title=title)
                self.pages[-1].add_block(block)

    def _has_space(self, height: float) -> bool:
        return self.pages[-1].used_height + height <= CONTENT_HEIGHT

    def _start_page(self, first_block: Block, *, continued_title: str | None) -> None:
        page = Page()
        if continued_title:
            page.add_block(lay_out_continuation_title(continued_title))
        if first_block.table_header:
            page.add_block(first_block.table_header)
        self.pages.append(page)


def _group_blocks(blocks: Iterable[Block]) -> Iterator[list[Block]]:
    """Yield the runs of blocks that belong on one page."""
    group: list[Block] = []
    for block in blocks:
        group.append(block)
        if not block.is_kept_with_next:
            yield group
            group = []
    if group:
        yield group
