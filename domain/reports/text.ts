// Report text that the app, the PDF and the server's validation share.

export const DISCLAIMER =
  'This report is not a diagnosis. If you are worried about your health, talk to your doctor.';

export const EMPTY_SUMMARY_MESSAGE = 'Write a summary before you send the report.';

/** True when `html` has no visible text, as in `<p><br></p>`. */
export function isSummaryEmpty(html: string): boolean {
  return html.replace(/<[^<>]*>|&nbsp;|[\s\u200b-\u200f\u2060]/g, '') === '';
}
