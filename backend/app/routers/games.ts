import { IdParams, PageQuery } from '@keenwell/domain/api/common';
import { GameList, GameRound, GameRoundInput } from '@keenwell/domain/api/games';
import { type App, SENIOR_ONLY } from '../http/router';
import { listRounds, saveRound } from '../services/games/rounds';

export default function registerGameRoutes(app: App) {
  app.get('/seniors/:id/games', {
    schema: {
      summary: 'List game rounds and current levels',
      params: IdParams,
      querystring: PageQuery,
      response: { 200: GameList },
    },
    handler: (request) => request.callService(listRounds, request.params.id, request.query.cursor),
  });

  app.put('/game-rounds/:id', {
    config: SENIOR_ONLY,
    schema: {
      summary: 'Save a game round',
      params: IdParams,
      body: GameRoundInput,
      response: { 200: GameRound },
    },
    handler: (request) => request.callService(saveRound, request.params.id, request.body),
  });
}
