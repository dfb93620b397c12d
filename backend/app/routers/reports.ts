import { IdParams, OkResponse } from '@keenwell/domain/api/common';
import { Goal } from '@keenwell/domain/api/goals';
import {
  Report,
  ReportDraft,
  ReportDraftQuery,
  ReportInput,
  ReportList,
  ReportOutcomes,
  ReportQuery,
} from '@keenwell/domain/api/reports';
import { ReasonInput } from '@keenwell/domain/api/tests';
import { type App, createOkResponse, FORMAL_ONLY, SENIOR_ONLY, SENIOR_OR_FORMAL } from '../http/router';
import { markReportRead, sendReport, withdrawReport } from '../services/reports/delivery';
import { deleteDraft, saveDraft } from '../services/reports/drafts';
import { getReportOutcomes, proposeDraft } from '../services/reports/proposal';
import { getReport, listReports } from '../services/reports/queries';
import { addRecommendationAsGoal } from '../services/reports/recommendations';

export default function registerReportRoutes(app: App) {
  app.get('/seniors/:id/report-draft', {
    config: FORMAL_ONLY,
    schema: {
      summary: 'Get a proposed body for PUT /reports/{id}',
      params: IdParams,
      querystring: ReportDraftQuery,
      response: { 200: ReportDraft },
    },
    handler: (request) => request.callService(proposeDraft, request.params.id, request.query),
  });

  app.get('/seniors/:id/report-outcomes', {
    config: FORMAL_ONLY,
    schema: {
      summary: 'Get the outcome of each recommendation in the latest report',
      params: IdParams,
      response: { 200: ReportOutcomes },
    },
    handler: (request) => request.callService(getReportOutcomes, request.params.id),
  });

  app.get('/reports', {
    config: SENIOR_OR_FORMAL,
    schema: {
      summary: 'List reports, newest first',
      querystring: ReportQuery,
      response: { 200: ReportList },
    },
    handler: (request) => request.callService(listReports, request.query),
  });

  app.get('/reports/:id', {
    config: SENIOR_OR_FORMAL,
    schema: { summary: 'Get a report', params: IdParams, response: { 200: Report } },
    handler: (request) => request.callService(getReport, request.params.id),
  });

  app.get('/reports/:id/pdf', {
    config: SENIOR_OR_FORMAL,
    schema: { summary: 'Get a report as a PDF', params: IdParams, produces: ['application/pdf'] },
    async handler(request, reply) {
      const report = await request.callService(getReport, request.params.id);
      const pdf = await app.context.cpuTasks.renderReportPdf(report);
      return reply
        .type('application/pdf')
        .header('content-disposition', 'attachment; filename="keenwell-report.pdf"')
        .send(pdf);
    },
  });

  app.put('/reports/:id', {
    config: FORMAL_ONLY,
    schema: { summary: 'Save a draft', params: IdParams, body: ReportInput, response: { 200: Report } },
    handler: (request) => request.callService(saveDraft, request.params.id, request.body),
  });

  app.delete('/reports/:id', {
    config: FORMAL_ONLY,
    schema: { summary: 'Delete a draft', params: IdParams, response: { 200: OkResponse } },
    handler: (request) => request.callService(deleteDraft, request.params.id).then(createOkResponse),
  });

  app.post('/reports/:id/send', {
    config: FORMAL_ONLY,
    schema: { summary: 'Send a draft to the senior', params: IdParams, response: { 200: Report } },
    handler: (request) => request.callService(sendReport, request.params.id),
  });

  app.post('/reports/:id/withdraw', {
    config: FORMAL_ONLY,
    schema: {
      summary: 'Withdraw a sent report',
      params: IdParams,
      body: ReasonInput,
      response: { 200: Report },
    },
    handler: (request) => request.callService(withdrawReport, request.params.id, request.body.reason),
  });

  app.post('/reports/:id/read', {
    config: SENIOR_ONLY,
    schema: { summary: 'Mark a report as read', params: IdParams, response: { 200: Report } },
    handler: (request) => request.callService(markReportRead, request.params.id),
  });

  app.post('/recommendations/:id/goal', {
    config: SENIOR_ONLY,
    schema: {
      summary: 'Add a recommendation as a suggested goal',
      params: IdParams,
      response: { 200: Goal },
    },
    handler: (request) => request.callService(addRecommendationAsGoal, request.params.id),
  });
}
