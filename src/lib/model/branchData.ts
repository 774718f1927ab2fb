import type { Attachment, Task, Topic } from './records';

export type BranchTask = Partial<Pick<Task, 'done' | 'dueDate' | 'assigneeId' | 'priority'>>;

/** A file whose bytes a paste must copy from `sourceAttachmentId` in `sourceMapId`. */
export interface BranchAttachment extends Pick<Attachment, 'fileName' | 'mime' | 'sizeBytes'> {
  sourceMapId: string;
  sourceAttachmentId: string;
}

type OptionalTopicField =
  | 'note'
  | 'links'
  | 'collapsed'
  | 'icon'
  | 'fillColor'
  | 'textColor'
  | 'shape'
  | 'side'
  | 'x'
  | 'y'
  | 'slideOrder';

export interface BranchTopic extends Partial<Pick<Topic, OptionalTopicField>> {
  text: string;
  /** 0 for a top-level topic, and at most 1 more than the depth of the preceding topic. */
  depth: number;
  task?: BranchTask;
  attachments?: BranchAttachment[];
}

/** Endpoints are indexes into BranchData.topics. */
export interface BranchConnection {
  fromIndex: number;
  toIndex: number;
  label: string;
}

/** Topics without ids, in depth-first order: the common form of copy, paste, duplicate, import and export. */
export interface BranchData {
  topics: BranchTopic[];
  connections: BranchConnection[];
}
