import { getConnectionCurves, type ConnectionCurve } from '@/src/lib/model/layout/connectionCurve';
import type { PlacedTopic } from '@/src/lib/model/layout/layoutNode';
import { MapLayout, type LayoutOptions } from '@/src/lib/model/layout/mapLayout';
import type { MapDocument } from '@/src/lib/model/mapDocument';

import { anchorLayout } from './layoutAnchor';

/** A document's layout and connection curves. An edit only marks them stale, and `applyChanges` recomputes them. */
export class LiveLayout {
  readonly layout: MapLayout;
  curves: ConnectionCurve[];
  isStale = false;
  /** The last document revision whose changed topics were invalidated. */
  private documentRevision: number;

  constructor(document: MapDocument, options: LayoutOptions) {
    this.layout = new MapLayout(document, options);
    this.curves = getConnectionCurves(this.layout);
    this.documentRevision = document.revision;
  }

  /** Calls `onStale` for every edit, until the returned function is called. */
  followDocument(onStale: () => void): () => void {
    const { document } = this.layout;
    const markStale = (): void => {
      this.documentRevision = document.revision;
      this.isStale = true;
      onStale();
    };
    if (this.documentRevision !== document.revision) {
      this.layout.invalidateAll();
      markStale();
    }
    return document.subscribe(({ topicIds, parentIds }) => {
      this.layout.invalidateTopics([...topicIds, ...parentIds]);
      markStale();
    });
  }

  /** The first usable topic of `anchorCandidates` keeps its position. */
  applyChanges(options: LayoutOptions, anchorCandidates: readonly PlacedTopic[]): void {
    this.layout.setOptions(options);
    anchorLayout(this.layout, anchorCandidates);
    this.curves = getConnectionCurves(this.layout);
    this.isStale = false;
  }
}
