import { IdParams } from '@keenwell/domain/api/common';
import { Goal, GoalInput, GoalList, GoalTap, GoalTapInput } from '@keenwell/domain/api/goals';
import { type App, SENIOR_ONLY, SENIOR_OR_FORMAL } from '../http/router';
import { archiveGoal, saveGoal } from '../services/goals/editing';
import { listGoals } from '../services/goals/progress';
import { saveGoalTap } from '../services/goals/taps';

export default function registerGoalRoutes(app: App) {
  app.get('/seniors/:id/goals', {
    schema: { summary: 'List goals with their progress', params: IdParams, response: { 200: GoalList } },
    handler: (request) => request.callService(listGoals, request.params.id),
  });

  app.put('/goals/:id', {
    config: SENIOR_OR_FORMAL,
    schema: {
      summary: 'Save a goal; a caregiver can only suggest one',
      params: IdParams,
      body: GoalInput,
      response: { 200: Goal },
    },
    handler: (request) => request.callService(saveGoal, request.params.id, request.body),
  });

  app.delete('/goals/:id', {
    config: SENIOR_ONLY,
    schema: { summary: 'Archive a goal', params: IdParams, response: { 200: Goal } },
    handler: (request) => request.callService(archiveGoal, request.params.id),
  });

  app.put('/goal-taps/:id', {
    config: SENIOR_ONLY,
    schema: {
      summary: 'Record or undo one completion of a custom goal',
      params: IdParams,
      body: GoalTapInput,
      response: { 200: GoalTap },
    },
    handler: (request) => request.callService(saveGoalTap, request.params.id, request.body),
  });
}
