/** What a report says, independent of the database and of page geometry. All text is plain text. */
import type { TextStyle } from './textStyles';

export interface Cell {
  text: string;
  style: TextStyle;
  /** Secondary text below `text`. */
  detail?: string | null;
}

export interface Picture {
  photoId: string;
  caption: string;
}

export interface Row {
  cells: Cell[];
  /** Paragraphs that span the table, below the cells. */
  notes?: string[];
  pictures?: Picture[];
}

export interface Column {
  title: string;
  /** Relative to the table's other columns. */
  width: number;
}

export interface Table {
  columns: Column[];
  rows: Row[];
  /** Shown instead of the table when `rows` is empty. */
  emptyText?: string;
}

export interface Fact {
  label: string;
  value: string;
}

export interface Section {
  title: string;
  /** Shown under the title and in the table of contents. */
  summary: string;
  facts?: Fact[];
  tables?: Table[];
  signatures?: { statement: string; signerRoles: string[] };
}

export interface Figure {
  label: string;
  value: string;
  detail: string;
  /** Drawn as a progress bar. */
  percent: number | null;
}

export interface ReportDocument {
  title: string;
  subtitle: string;
  notice: string;
  footer: string;
  facts: Fact[];
  figures: Figure[];
  sections: Section[];
}
