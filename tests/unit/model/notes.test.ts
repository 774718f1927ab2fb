import fc from 'fast-check';

import { convertTextToNoteHtml, getNotePlainText } from '@/src/lib/model/notes/noteText';
import { sanitizeNoteHtml } from '@/src/lib/model/notes/sanitizeNote';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 2_000 };
const ALLOWED_TAG_PATTERN =
  /<\/?(p|br|h[1-6]|ul|ol|li|b|i|u|s|a|code|codeblock|blockquote)>|<ul data-type="checkbox">|<li checked>|<a href="(https?:\/\/|mailto:|tel:)[^"<>\s]+">/gi;
const TAG_NAMES =
  'p br b i ul ol li h2 pre code div blockquote script style svg math textarea table td'.split(' ');
const HTML_FRAGMENTS = [
  ...TAG_NAMES.flatMap((name) => [`<${name}>`, `</${name}>`, `<${name} onclick="run()" style="color:red">`]),
  ...[
    '<a href="javascript:run()">',
    '<a href="https://example.com/?a=1&b=&quot;">',
    '</a>',
    '<img src=x onerror=run()>',
  ],
  ...['<ul data-type="checkbox">', '<li checked>', '<input type="checkbox">', '<!--', '-->', '<![CDATA['],
  ...['text', ' ', '  ', '\n', '<', '>', '"', '&', '&lt;', '&nbsp;', '한글', '👩‍👩‍👧'],
];
const htmlArbitrary = fc
  .array(fc.constantFrom(...HTML_FRAGMENTS), { maxLength: 30, size: 'max' })
  .map((parts) => parts.join(''));

describe('sanitizeNoteHtml', () => {
  test.each([
    '<p><b>a</b> <i>b</i> <u>c</u> <s>d</s> <b><i>e</i></b></p>',
    '<h2>Title</h2><br><h3>Subtitle</h3>',
    '<ul><li>a</li><li></li></ul><ol><li>b</li></ol>',
    '<ul data-type="checkbox"><li checked>a</li><li>b</li></ul>',
    '<p><a href="https://example.com/?a=1&b=2#c">link</a></p>',
    '<blockquote><p>a</p></blockquote><codeblock><p>b</p><p></p><p>c</p></codeblock>',
    '<p>1 &lt; 2 &amp;&amp; "3" &gt; 2</p>',
  ])('keeps the canonical note %s', (html) => {
    expect(sanitizeNoteHtml(html)).toBe(html);
  });

  test.each([
    ['a script', '<p>a</p><script>run()</script>', '<p>a</p>'],
    ['an event handler', '<p onclick="run()">a</p>', '<p>a</p>'],
    ['an image', '<p>a<img src="https://example.com/a.png"></p>', '<p>a</p>'],
    ['a style', '<style>@import "a.css"</style><p style="background:url(a.png)">a</p>', '<p>a</p>'],
    ['a frame', '<iframe src="https://example.com"></iframe><p>a</p>', '<p>a</p>'],
    ['an SVG', '<svg onload="run()"><text>b</text></svg><p>a</p>', '<p>a</p>'],
    ['a script link', '<a href="javascript:run()">a</a>', '<p>a</p>'],
    ['an encoded script link', '<a href="&#106;ava&Tab;script:run()">a</a>', '<p>a</p>'],
    ['a relative link', '<a href="page.html">a</a>', '<p>a</p>'],
  ])('removes %s', (_name, html, expected) => {
    expect(sanitizeNoteHtml(html)).toBe(expected);
  });

  test.each([
    [
      "the iOS editor's output",
      '<html>\n<p>a</p>\n<br>\n<ul>\n<li>b</li>\n</ul>\n</html>',
      '<p>a</p><br><ul><li>b</li></ul>',
    ],
    [
      "the Android editor's entities",
      '<html>\n<p>&#54620;&nbsp; &#128512;</p>\n</html>',
      '<p>한\u00a0 😀</p>',
    ],
    ['an empty editor', '<html>\n<p></p>\n</html>', ''],
    ['synonyms', '<strong>a</strong><em>b</em><del>c</del>', '<p><b>a</b><i>b</i><s>c</s></p>'],
    [
      'an indented document',
      '<head><title>t</title></head><body>\n  <p>\n    a\n    b\n  </p>\n</body>',
      '<p>a b</p>',
    ],
    ['a nested list', '<ul><li>a<ul><li><p>b</p></li></ul></li></ul>', '<ul><li>a</li><li>b</li></ul>'],
    [
      'a Markdown task list',
      '<ul><li><input checked type="checkbox"> a</li></ul>',
      '<ul data-type="checkbox"><li checked>a</li></ul>',
    ],
    ['a table', '<table><tr><td>a</td><td>b</td></tr><tr><td>c</td></tr></table>', '<p>a b</p><p>c</p>'],
    ['a line break', '<p><b>a<br>b</b></p>', '<p><b>a</b></p><p><b>b</b></p>'],
    [
      'preformatted text',
      '<pre><code>a\n  b\n</code></pre>',
      '<codeblock><p>a</p><p>\u00a0 b</p></codeblock>',
    ],
    ['plain text', 'a < b\r\n\r\nc', '<p>a &lt; b</p><br><p>c</p>'],
    [
      'a link without a scheme',
      '<a href="www.example.com">a</a>',
      '<p><a href="https://www.example.com">a</a></p>',
    ],
  ])('converts %s', (_name, html, expected) => {
    expect(sanitizeNoteHtml(html)).toBe(expected);
  });

  test('emits only the allowed tags for any input', () => {
    fc.assert(
      fc.property(htmlArbitrary, (html) => {
        expect(sanitizeNoteHtml(html).replace(ALLOWED_TAG_PATTERN, '')).not.toMatch(/[<>]/);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('is idempotent', () => {
    fc.assert(
      fc.property(htmlArbitrary, (html) => {
        const sanitized = sanitizeNoteHtml(html);
        expect(sanitizeNoteHtml(sanitized)).toBe(sanitized);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('plain text', () => {
  test('has one line for each block', () => {
    expect(getNotePlainText('<h2>A</h2><br><ul><li><b>b</b>c</li><li>d</li></ul>')).toBe('A\n\nbc\nd');
  });

  test('survives conversion to a note, markup and indentation included', () => {
    const text = '<b>a</b> &amp; b\n\n    indented  twice';
    expect(getNotePlainText(sanitizeNoteHtml(convertTextToNoteHtml(text)))).toBe(text);
  });

  test('gives the empty note when it is blank', () => {
    expect(convertTextToNoteHtml(' \r\n ')).toBe('');
  });
});
