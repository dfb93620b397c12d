import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { createAssignedSenior, DECLINING_STEPS, sendReport, uploadSteps } from './support/fixtures';
import { startSuiteServer } from './support/suite';

const server = await startSuiteServer();

async function getPdfPages({ displayName = 'Edith Clarke', ...overrides }) {
  const { senior, formal } = await createAssignedSenior(server, { displayName });
  await uploadSteps(senior, DECLINING_STEPS);
  const { id } = await sendReport(formal, senior, overrides);
  return (await extractText(new Uint8Array(await senior.get(`/reports/${id}/pdf`)))).text;
}

test('the PDF contains every part of the report', async () => {
  const text = (await getPdfPages({})).join('\n');
  const expectedParts = [
    'Keenwell',
    'Nora Quinn, Riverside Home Care',
    '8 February 2027 to 10 March 2027',
    'You walked on most days.',
    '5,067 a day',
    'Room to move more',
    'A daily walk',
    'not a diagnosis',
  ];
  for (const part of expectedParts) expect(text).toContain(part);
});

test.each(['Łucja Dvořáková', 'Γιώργος Παπάς', 'Людмила Иванова', '<b>Ann</b>'])(
  'the name %s is printed as typed',
  async (displayName) => {
    expect((await getPdfPages({ displayName }))[0]).toContain(displayName);
  },
);

test('every page of a long report is numbered', async () => {
  const pages = await getPdfPages({ summary: '<p>A steady month with many good walks.</p>'.repeat(150) });
  expect(pages.length).toBeGreaterThan(5);
  pages.forEach((page, index) => expect(page).toContain(`Page ${index + 1} of ${pages.length}`));
});
