'use dom';

// An Expo DOM component: on a phone it runs inside react-native-webview, and in a browser directly in the page.

import type { DOMProps } from 'expo/dom';
import { useFonts } from 'expo-font';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import Squire from 'squire-rte';
import { FONT_ASSETS } from '../../../assets/fonts';
import { colors, fonts, layout, radii, spacing, tints } from '../../../theme';
import { sanitizeHtml } from './sanitize-html';

interface Format {
  name: 'bold' | 'italic' | 'bullets' | 'numbers';
  tag: string;
  symbol: ReactNode;
  apply: (editor: Squire) => void;
  remove: (editor: Squire) => void;
}

function ListSymbol({ markersPath }: { markersPath: string }) {
  return (
    <svg aria-hidden viewBox="0 0 24 24">
      <path
        d={`M10 7h12M10 17h12${markersPath}`}
        fill="none"
        stroke="currentColor"
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </svg>
  );
}

const FORMATS: Format[] = [
  {
    name: 'bold',
    tag: 'B',
    symbol: <b>B</b>,
    apply: (editor) => editor.bold(),
    remove: (editor) => editor.removeBold(),
  },
  {
    name: 'italic',
    tag: 'I',
    symbol: <i>I</i>,
    apply: (editor) => editor.italic(),
    remove: (editor) => editor.removeItalic(),
  },
  {
    name: 'bullets',
    tag: 'UL',
    symbol: <ListSymbol markersPath="M4 7h.5M4 17h.5" />,
    apply: (editor) => editor.makeUnorderedList(),
    remove: (editor) => editor.removeList(),
  },
  {
    name: 'numbers',
    tag: 'OL',
    symbol: <ListSymbol markersPath="M3 5l1.5-1v6M2.5 15c1-2 4-1 3 1l-3 4h3.5" />,
    apply: (editor) => editor.makeOrderedList(),
    remove: (editor) => editor.removeList(),
  },
];

interface Props {
  /**
   * Called once per load, so that a re-render never moves the caret and a reloaded WebView gets the current text.
   * User text must not be a prop: react-native-webview puts the initial props in a template literal, unescaped.
   */
  loadHtml: () => Promise<string>;
  fontSize: number;
  labels: Record<Format['name'] | 'summary', string>;
  onChange: (html: string) => void;
  dom?: DOMProps;
}

export default function RichTextEditor({ loadHtml, fontSize, labels, onChange }: Props) {
  useFonts(FONT_ASSETS);
  const contentRef = useRef<HTMLDivElement>(null);
  const editorRef = useRef<Squire>(null);
  const [activeTags, setActiveTags] = useState<string[]>([]);
  const [initialHtml, setInitialHtml] = useState<string>();
  const requestHtml = useEffectEvent(loadHtml);
  const reportChange = useEffectEvent(onChange);

  useEffect(() => {
    void requestHtml().then(setInitialHtml);
  }, []);

  useEffect(() => {
    if (!contentRef.current || initialHtml === undefined) return;
    const editor = new Squire(contentRef.current, {
      blockTag: 'P',
      addLinks: false,
      sanitizeToDOMFragment: sanitizeHtml,
    });
    editor.setHTML(initialHtml);
    editor.addEventListener('input', () => reportChange(editor.getHTML()));
    editor.addEventListener('pathChange', () =>
      setActiveTags(FORMATS.map(({ tag }) => tag).filter((tag) => editor.hasFormat(tag))),
    );
    editorRef.current = editor;
    return () => editor.destroy();
  }, [initialHtml]);

  function toggleFormat({ tag, apply, remove }: Format) {
    const editor = editorRef.current;
    if (editor?.hasFormat(tag)) remove(editor);
    else if (editor) apply(editor);
  }

  return (
    <div className="rich-text" style={{ fontSize }}>
      <style>{CSS}</style>
      <div className="toolbar">
        {FORMATS.map((format) => (
          // Preventing the default of mousedown keeps the selection in the editor.
          <button
            key={format.name}
            type="button"
            aria-label={labels[format.name]}
            aria-pressed={activeTags.includes(format.tag)}
            onMouseDown={(event) => event.preventDefault()}
            onClick={() => toggleFormat(format)}
          >
            {format.symbol}
          </button>
        ))}
      </div>
      <div ref={contentRef} className="content" role="textbox" aria-multiline aria-label={labels.summary} />
    </div>
  );
}

const CSS = `
  .rich-text { width: 100%; color: ${colors.text}; font-family: '${fonts.regular}', sans-serif; line-height: 1.35; }
  .rich-text b { font-family: '${fonts.bold}', sans-serif; font-synthesis-weight: none; }
  .rich-text .toolbar { display: flex; flex-wrap: wrap; gap: ${spacing.small}px; margin-bottom: ${spacing.small}px; }
  .rich-text button {
    min-width: ${layout.minTarget}px; min-height: ${layout.minTarget}px; border: 0; border-radius: ${radii.small}px;
    background: ${tints.action}; color: ${colors.action}; font: inherit; cursor: pointer;
  }
  .rich-text button[aria-pressed='true'] { background: ${colors.action}; color: ${colors.inverse}; }
  .rich-text svg { width: 28px; vertical-align: middle; }
  .rich-text .content {
    min-height: 160px; padding: ${spacing.tiny}px ${spacing.medium}px; overflow-wrap: anywhere;
    border: 2px solid ${colors.outline}; border-radius: ${radii.small}px;
  }
  .rich-text p, .rich-text ul, .rich-text ol { margin: ${spacing.small}px 0; }
`;
