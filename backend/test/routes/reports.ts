import { buildReport, saveDraft, sendReport } from '../support/fixtures';

export default async function createReportCases({ senior, formal, revokedFormal, listUsersWithRole }) {
  const draftPath = `/reports/${(await saveDraft(formal, senior)).id}`;
  const report = await sendReport(formal, senior);
  const sentPath = `/reports/${report.id}`;
  await sendReport(revokedFormal, senior);
  await saveDraft(revokedFormal, senior);
  return {
    'GET /seniors/{id}/report-draft': {
      path: `/seniors/${senior.id}/report-draft?from=2027-02-01&to=2027-03-01`,
      allowed: ['formal'],
    },
    'GET /seniors/{id}/report-outcomes': {
      path: `/seniors/${senior.id}/report-outcomes`,
      allowed: ['formal'],
    },
    'GET /reports': { path: '/reports?filter=sent', allowed: listUsersWithRole('senior', 'formal') },
    'GET /reports/{id}': { path: sentPath, allowed: ['senior', 'formal'] },
    'GET /reports/{id}/pdf': { path: `${sentPath}/pdf`, allowed: ['senior', 'formal'] },
    'PUT /reports/{id}': { path: draftPath, body: buildReport(senior), allowed: ['formal'] },
    'DELETE /reports/{id}': { path: draftPath, allowed: ['formal'] },
    'POST /reports/{id}/send': { path: `${draftPath}/send`, allowed: ['formal'] },
    'POST /reports/{id}/withdraw': {
      path: `${sentPath}/withdraw`,
      body: { reason: 'Wrong person' },
      allowed: ['formal'],
    },
    'POST /reports/{id}/read': { path: `${sentPath}/read`, allowed: ['senior'] },
    'POST /recommendations/{id}/goal': {
      path: `/recommendations/${report.recommendations[0].id}/goal`,
      allowed: ['senior'],
    },
  };
}
