import { decodeHTMLStrict } from 'entities/decode';
import { Parser } from 'htmlparser2';

import { LIMITS } from '@/constants/limits';

import type { ChangeLog } from './importChanges';
import { ImportError } from './importError';

/** Xmind nests three elements for each level of topics. The rest allows for the markup of a note. */
const MAX_ELEMENT_DEPTH = LIMITS.topicDepth * 4;
const MAX_ELEMENT_COUNT = LIMITS.topicsPerMap * 50;
const TOPIC_ELEMENT_NAMES = new Set(['node', 'outline', 'topic']);

/** Element and attribute names are in lower case. */
export class XmlElement {
  readonly children: XmlElement[] = [];
  /** The element's own text, without that of its children. */
  text = '';
  contentEndIndex = 0;

  constructor(
    readonly name: string,
    private readonly rawAttributes: Record<string, string>,
    private readonly source: string,
    private readonly contentStartIndex: number,
  ) {}

  /** The element's content as unparsed source text. */
  get innerMarkup(): string {
    return this.source.slice(this.contentStartIndex, this.contentEndIndex);
  }

  get isSelfClosing(): boolean {
    return this.source.endsWith('/>', this.contentStartIndex);
  }

  get attributeNames(): string[] {
    return Object.keys(this.rawAttributes);
  }

  getAttribute(name: string): string | undefined {
    const value = this.rawAttributes[name];
    return value && decodeHTMLStrict(value);
  }

  getChild(name: string): XmlElement | undefined {
    return this.children.find((child) => child.name === name);
  }

  /** getChildren('a', 'b') returns every <b> child of every <a> child. */
  getChildren(name: string, ...descendantNames: string[]): XmlElement[] {
    const children = this.children.filter((child) => child.name === name);
    const [nextName, ...otherNames] = descendantNames;
    return nextName ? children.flatMap((child) => child.getChildren(nextName, ...otherNames)) : children;
  }
}

/**
 * Returns a nameless element that holds the document's top-level elements. HTML's named entities are
 * accepted undeclared, and declared ones are never expanded. A topic element left open means damage.
 */
export function parseXml(source: string, changes: ChangeLog): XmlElement {
  const document = new XmlElement('', {}, source, 0);
  const ancestors: XmlElement[] = [];
  let current = document;
  let elementCount = 0;
  let topicCount = 0;
  let isInCdata = false;

  const parser: Parser = new Parser(
    {
      onopentag(name, attributes) {
        elementCount += 1;
        if (TOPIC_ELEMENT_NAMES.has(name)) topicCount += 1;
        // Twice the limit, because some topic elements are helper nodes. MapBuilder applies the exact one.
        if (topicCount > LIMITS.topicsPerMap * 2 || elementCount > MAX_ELEMENT_COUNT) {
          throw new ImportError('tooManyTopics');
        }
        if (ancestors.length > MAX_ELEMENT_DEPTH) throw new ImportError('tooDeep');
        const element = new XmlElement(name, attributes, source, parser.endIndex + 1);
        current.children.push(element);
        ancestors.push(current);
        current = element;
      },
      onclosetag(name, isImplied) {
        if (isImplied && TOPIC_ELEMENT_NAMES.has(name) && !current.isSelfClosing)
          throw new ImportError('damaged');
        current.contentEndIndex = parser.startIndex;
        current = ancestors.pop() ?? document;
      },
      ontext(text) {
        current.text += isInCdata ? text : decodeHTMLStrict(text);
      },
      oncdatastart: () => (isInCdata = true),
      oncdataend: () => (isInCdata = false),
    },
    { xmlMode: true, decodeEntities: false, lowerCaseTags: true, lowerCaseAttributeNames: true },
  );
  parser.write(source);
  if (current !== document || document.children.length === 0) throw new ImportError('damaged');
  changes.record('entity', source.match(/<!ENTITY\s/g)?.length ?? 0);
  return document;
}
