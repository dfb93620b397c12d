import { colors, layout } from '../theme';

// The white shadow keeps the focus ring visible on dark backgrounds.
const CSS = `
  body { background: ${colors.pageTop}; }
  :focus-visible:not([tabindex='-1']) {
    outline: ${layout.focusRing}px solid ${colors.action} !important;
    outline-offset: 2px;
    box-shadow: 0 0 0 2px ${colors.inverse};
  }
`;

export function GlobalStyles() {
  return <style>{CSS}</style>;
}
