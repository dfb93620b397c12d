import type { TextBlock } from '@keenwell/domain/api/reports';
import { Parser } from 'htmlparser2';
import sanitizeHtml from 'sanitize-html';

const BOLD_TAGS = ['b', 'strong'];
const ITALIC_TAGS = ['i', 'em'];
const LIST_TAGS = ['ul', 'ol'];
const BLOCK_TAGS = ['p', 'li', ...LIST_TAGS];
/** Converted to paragraphs, so that removing them does not join their text. */
const PARAGRAPH_LIKE_TAGS = ['div', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'blockquote', 'pre', 'td', 'th'];

/** Keeps paragraphs, bold, italic and lists, without attributes. */
export function sanitizeSummary(html: string): string {
  return sanitizeHtml(html, {
    allowedTags: ['br', ...BLOCK_TAGS, ...BOLD_TAGS, ...ITALIC_TAGS],
    allowedAttributes: {},
    transformTags: Object.fromEntries(PARAGRAPH_LIKE_TAGS.map((tag) => [tag, 'p'])),
  });
}

/** Converts the output of `sanitizeSummary` to blocks. Blocks without visible text are dropped. */
export function parseSummary(html: string): TextBlock[] {
  const blocks: TextBlock[] = [];
  const openTags: string[] = [];
  const openLists: { isOrdered: boolean; itemCount: number }[] = [];
  let currentBlock: TextBlock | undefined;
  let nextMarker: string | null = null;

  function appendText(text: string) {
    if (!currentBlock) {
      if (text.trim() === '') return;
      currentBlock = { marker: nextMarker, depth: openLists.length, spans: [] };
      nextMarker = null;
      blocks.push(currentBlock);
    }
    const isInside = (tags: string[]) => tags.some((tag) => openTags.includes(tag));
    currentBlock.spans.push({ text, bold: isInside(BOLD_TAGS), italic: isInside(ITALIC_TAGS) });
  }

  const parser = new Parser({
    onopentag(tag) {
      openTags.push(tag);
      if (BLOCK_TAGS.includes(tag)) currentBlock = undefined;
      if (LIST_TAGS.includes(tag)) openLists.push({ isOrdered: tag === 'ol', itemCount: 0 });
      const list = openLists.at(-1);
      if (tag === 'li') nextMarker = list?.isOrdered ? `${++list.itemCount}.` : '•';
      if (tag === 'br') appendText('\n');
    },
    ontext: (text) => appendText(text.replace(/[ \t\r\n]+/g, ' ')),
    onclosetag(tag) {
      openTags.pop();
      if (BLOCK_TAGS.includes(tag)) currentBlock = undefined;
      if (LIST_TAGS.includes(tag)) openLists.pop();
      if (tag === 'li') nextMarker = null;
    },
  });
  parser.end(html);
  return blocks.map((block) => ({ ...block, spans: mergeSpans(block.spans) }));
}

/** Joins adjacent spans of the same style, and drops trailing whitespace such as an editor's final `<br>`. */
function mergeSpans(spans: TextBlock['spans']): TextBlock['spans'] {
  const merged: TextBlock['spans'] = [];
  for (const span of spans.slice(0, spans.findLastIndex(({ text }) => text.trim() !== '') + 1)) {
    const previous = merged.at(-1);
    if (previous?.bold === span.bold && previous.italic === span.italic) previous.text += span.text;
    else merged.push({ ...span });
  }
  return merged;
}
