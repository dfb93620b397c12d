import { expect, test } from 'vitest';
import { parseSummary, sanitizeSummary } from '../app/services/reports/rich-text';

test.each([
  ['<p onclick="run()">Hi<script>run()</script></p>', '<p>Hi</p>'],
  ['<img src=x onerror=run()><a href="javascript:run()">Link</a>', 'Link'],
  [
    '<style>p{}</style><p class="MsoNormal"><span style="color:red">Walk<o:p></o:p></span></p>',
    '<p>Walk</p>',
  ],
  ['<h1>Title</h1><div>Text</div>', '<p>Title</p><p>Text</p>'],
  [
    '<ul><li><strong>One</strong> <em>two</em></li></ul>',
    '<ul><li><strong>One</strong> <em>two</em></li></ul>',
  ],
])('%j is sanitized to %j', (html, expected) => {
  expect(sanitizeSummary(html)).toBe(expected);
});

test('list items get their markers and depth', () => {
  const blocks = parseSummary('<p>Intro</p><ol><li>One<ul><li>Inner</li></ul></li><li><p>Two</p></li></ol>');
  expect(blocks.map(({ marker, depth, spans }) => [marker, depth, spans[0].text])).toEqual([
    [null, 0, 'Intro'],
    ['1.', 1, 'One'],
    ['•', 2, 'Inner'],
    ['2.', 1, 'Two'],
  ]);
});

test('spans keep their style and decode entities', () => {
  expect(parseSummary('<p>Tea &amp; <b>a <i>walk</i></b><br /></p>')[0].spans).toEqual([
    { text: 'Tea & ', bold: false, italic: false },
    { text: 'a ', bold: true, italic: false },
    { text: 'walk', bold: true, italic: true },
  ]);
});
