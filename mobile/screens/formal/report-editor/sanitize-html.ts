import DOMPurify from 'dompurify';

const ALLOWED_TAGS = ['p', 'br', 'b', 'strong', 'i', 'em', 'ul', 'ol', 'li'];
const PARAGRAPH_LIKE_SELECTOR = 'div, h1, h2, h3, h4, h5, h6, blockquote, pre, td, th';

/** Reduces loaded or pasted HTML to paragraphs, bold, italic and lists. Runs in the editor's DOM. */
export function sanitizeHtml(html: string): DocumentFragment {
  // A parsed document is inert: it runs no script and loads no image.
  const { body } = new DOMParser().parseFromString(html, 'text/html');
  body.querySelectorAll<HTMLElement>('b, span').forEach(convertInlineStyle);
  for (const element of body.querySelectorAll(PARAGRAPH_LIKE_SELECTOR)) {
    if (!element.querySelector(`p, li, ${PARAGRAPH_LIKE_SELECTOR}`)) wrapChildren(element, 'p');
  }
  const fragment = DOMPurify.sanitize(body.innerHTML, {
    ALLOWED_TAGS,
    ALLOWED_ATTR: [],
    ALLOW_DATA_ATTR: false,
    ALLOW_ARIA_ATTR: false,
    RETURN_DOM_FRAGMENT: true,
  });
  return fragment ?? document.createDocumentFragment();
}

/** Google Docs wraps a whole paste in `<b style="font-weight: normal">`, and marks bold and italic with styled spans. */
function convertInlineStyle(element: HTMLElement): void {
  const { fontWeight, fontStyle } = element.style;
  if (fontStyle === 'italic') wrapChildren(element, 'i');
  if (fontWeight === 'bold' || Number(fontWeight) >= 600) wrapChildren(element, 'b');
  if (fontWeight !== '') element.replaceWith(...element.childNodes);
}

function wrapChildren(element: Element, tag: string): void {
  const wrapper = element.ownerDocument.createElement(tag);
  wrapper.append(...element.childNodes);
  element.append(wrapper);
}
