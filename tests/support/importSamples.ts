import JSZip from 'jszip';

/** A fixed date keeps the bytes, and so the seeded mutations of them, the same on every run. */
const ENTRY_DATE = new Date('2024-01-01T00:00:00Z');

export function createArchive(entries: Record<string, string | Uint8Array>, compression = 'DEFLATE') {
  const archive = new JSZip();
  for (const [path, content] of Object.entries(entries)) {
    archive.file(path, content, { date: ENTRY_DATE, createFolders: false });
  }
  return archive.generateAsync({ type: 'nodebuffer', compression });
}

export const FREEMIND_SAMPLE = `<map version="freeplane 1.9.0">
<node TEXT="Garden plan" ID="root">
  <node TEXT="Vegetables" ID="vegetables" POSITION="right">
    <richcontent TYPE="NOTE"><html><body><p>Sow <b>early</b></p></body></html></richcontent>
    <cloud/>
    <node TEXT="Tomatoes" LINK="https://example.com/tomatoes"><icon BUILTIN="checked"/></node>
    <node TEXT="Jalapeños"><hook NAME="ExternalObject" URI="pepper.png"/></node>
  </node>
  <node TEXT="Flowers" POSITION="right" FOLDED="true"><node TEXT="Roses"/></node>
  <node TEXT="Tools" POSITION="left">
    <node TEXT="Spade"><attribute NAME="Price" VALUE="12"/></node>
    <node TEXT="Hose" ID="hose"/>
  </node>
  <node TEXT="Watering" POSITION="left"><hook NAME="FreeNode"/><arrowlink DESTINATION="hose"/></node>
</node>
</map>
`;

export const OPML_SAMPLE = `<?xml version="1.0" encoding="UTF-8"?>
<opml version="2.0">
  <head><title>Garden</title></head>
  <body>
    <outline text="Garden plan">
      <outline text="Vegetables" _note="Sow &lt;b&gt;early&lt;/b&gt;">
        <outline text="Tomatoes" type="link" url="https://example.com/tomatoes" _complete="true"/>
        <outline text="Jalapeños"/>
      </outline>
      <outline text="Tools &amp; seeds"/>
    </outline>
  </body>
</opml>
`;

export const MARKDOWN_SAMPLE = `---
title: Garden
---
# Garden plan

## Vegetables

> Sow **early**

- [x] [Tomatoes](https://example.com/tomatoes)
  - Cherry
- Jalapeños

## Tools & seeds

1. Spade
2. Hose
`;

export const TEXT_SAMPLE =
  'Garden plan\n\tVegetables\n\t\tTomatoes\n\t\t\tCherry\n\t\tJalapeños\n\tTools & seeds\n\t\tSpade\n';

export const XMIND_JSON_SAMPLE = JSON.stringify([
  {
    rootTopic: {
      id: 'root',
      title: 'Garden plan',
      children: {
        attached: [
          {
            id: 'vegetables',
            title: 'Vegetables',
            branch: 'folded',
            notes: { plain: { content: 'Sow early' } },
            style: { properties: { 'svg:fill': '#ffcc00' } },
            children: {
              attached: [
                {
                  title: 'Tomatoes',
                  href: 'https://example.com/tomatoes',
                  markers: [{ markerId: 'task-done' }],
                },
              ],
            },
          },
          { id: 'tools', title: 'Tools' },
        ],
      },
    },
    relationships: [{ end1Id: 'tools', end2Id: 'vegetables', title: 'for' }],
  },
]);

export const XMIND_XML_SAMPLE = `<?xml version="1.0" encoding="UTF-8"?>
<xmap-content><sheet><topic id="root"><title>Garden plan</title><children><topics type="attached">
  <topic id="vegetables" branch="folded" style-id="yellow"><title>Vegetables</title>
    <notes><plain>Sow early</plain><html><xhtml:p>Sow early</xhtml:p></html></notes>
    <children><topics type="attached"><topic xlink:href="https://example.com/tomatoes"><title>Tomatoes</title>
      <marker-refs><marker-ref marker-id="task-done"/></marker-refs>
    </topic></topics></children>
  </topic>
  <topic id="tools"><title>Tools</title></topic>
</topics></children></topic>
<relationships><relationship end1="tools" end2="vegetables"><title>for</title></relationship></relationships>
</sheet></xmap-content>`;

export const XMIND_STYLES_SAMPLE =
  '<xmap-styles><styles><style id="yellow"><topic-properties svg:fill="#ffcc00"/></style></styles></xmap-styles>';

export const MINDMEISTER_SAMPLE = JSON.stringify({
  root: {
    id: 1,
    title: 'Garden plan',
    link: null,
    children: [
      { id: 2, title: 'Vegetables', rank: 1, note: 'Sow early', link: '', children: [] },
      { id: 3, title: 'Tools', rank: 2, link: 'https://example.com/tools', children: [] },
    ],
  },
  connections: [{ from_id: 3, to_id: 2, label: 'for' }],
});
