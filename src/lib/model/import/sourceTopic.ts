import type { BranchTopic } from '../branchData';
import type { HtmlText } from './htmlText';

/** A topic as a reader found it. Nothing in it has been validated or limited yet. */
export interface SourceTopic
  extends
    Pick<BranchTopic, 'text' | 'depth' | 'collapsed' | 'side' | 'task'>,
    Partial<Omit<HtmlText, 'text'>> {
  /** The id by which the file's connections and "#id" links refer to the topic. */
  id?: string;
  /** Untrusted HTML documents or fragments, which together form the note. */
  noteParts?: string[];
  /** Labels and attributes, which go into the note as plain text. */
  labels?: string[];
  /** The source application's names for the topic's icons. */
  iconNames?: string[];
  fillColor?: string | null;
  textColor?: string | null;
}
