import type { XmindSheet, XmindTopic } from './xmindSchema';
import type { XmlElement } from './xml';

type StylesById = Map<string | undefined, XmlElement | undefined>;

function convertTopic(topic: XmlElement, styles: StylesById): XmindTopic {
  const notes = topic.getChild('notes');
  const style = styles.get(topic.getAttribute('style-id'));
  const childrenByGroup = new Map<string, XmindTopic[]>();
  for (const group of topic.getChildren('children', 'topics')) {
    const type = group.getAttribute('type') ?? 'attached';
    const children = group.getChildren('topic').map((child) => convertTopic(child, styles));
    childrenByGroup.set(type, (childrenByGroup.get(type) ?? []).concat(children));
  }
  return {
    id: topic.getAttribute('id'),
    title: topic.getChild('title')?.text,
    href: topic.getAttribute('xlink:href'),
    branch: topic.getAttribute('branch'),
    notes: notes && {
      plain: { content: notes.getChild('plain')?.text },
      realHTML: {
        content: notes.getChild('html')?.innerMarkup.replace(/(<\/?)xhtml:|(\s)xlink:(?=href=)/g, '$1$2'),
      },
    },
    labels: topic.getChildren('labels', 'label').map(({ text }) => text),
    markers: topic
      .getChildren('marker-refs', 'marker-ref')
      .map((marker) => ({ markerId: marker.getAttribute('marker-id') })),
    style: style && {
      properties: { 'svg:fill': style.getAttribute('svg:fill'), 'fo:color': style.getAttribute('fo:color') },
    },
    image: topic.getChild('xhtml:img'),
    boundaries: topic
      .getChildren('boundaries', 'boundary')
      .map((boundary) => ({ title: boundary.getChild('title')?.text })),
    extensions: topic.getChildren('extensions', 'extension').map((extension) => ({
      provider: extension.getAttribute('provider'),
      content: extension.getChild('content')?.children.map(({ name, text }) => ({ name, content: text })),
    })),
    children: Object.fromEntries(childrenByGroup),
  };
}

/** Converts the content.xml and styles.xml of Xmind 8 and earlier to the shape of the newer content.json. */
export function convertXmindXml(content: XmlElement, styles: XmlElement | undefined): XmindSheet[] {
  const stylesById: StylesById = new Map(
    styles
      ?.getChildren('xmap-styles', 'styles', 'style')
      .map((style) => [style.getAttribute('id') ?? '', style.getChild('topic-properties')]),
  );
  return content.getChildren('xmap-content', 'sheet').map((sheet) => {
    const rootTopic = sheet.getChild('topic');
    return {
      title: sheet.getChild('title')?.text,
      rootTopic: rootTopic && convertTopic(rootTopic, stylesById),
      relationships: sheet.getChildren('relationships', 'relationship').map((relationship) => ({
        end1Id: relationship.getAttribute('end1'),
        end2Id: relationship.getAttribute('end2'),
        title: relationship.getChild('title')?.text,
      })),
    };
  });
}
