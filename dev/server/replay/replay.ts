import { randomUUID } from 'node:crypto';
import { UsageError } from '@keenwell/backend/app/settings';
import { getLocalDate } from '@keenwell/backend/app/time-zones';
import type { ProfileChange, Tokens, User } from '@keenwell/domain/api/accounts';
import type { UploadResult } from '@keenwell/domain/api/activity';
import type { ErrorResponse } from '@keenwell/domain/api/common';
import { addDays, countDaysBetween, getLater } from '@keenwell/domain/calendar';
import type { Role } from '@keenwell/domain/enums';
import { DEMO_PASSWORD, DEMO_TIME_ZONE } from '../demo/accounts';
import type { FitbitDay } from './fitbit';

export const REPLAY_LOGIN = 'replay@keenwell.test';

type SendRequest = <Result>(method: string, path: string, body?: unknown) => Promise<Result>;

function createClient(apiUrl: string, accessToken = ''): SendRequest {
  return async <Result>(method: string, path: string, body?: unknown) => {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${accessToken}` };
    const response = await fetch(apiUrl + path, { method, headers, body: JSON.stringify(body) }).catch(() => {
      throw new UsageError(`No server responds at ${apiUrl}. Start \`npm run dev\` first.`);
    });
    if (!response.ok)
      throw new Error(
        `${method} ${path} returned ${response.status}: ${((await response.json()) as ErrorResponse).message}`,
      );
    return (await response.json()) as Result;
  };
}

/** Replaces the account of an earlier replay, whose days were shifted to other dates. */
async function recreateAccount(apiUrl: string, role: Role, email: string, profile: ProfileChange) {
  const sendAnonymously = createClient(apiUrl);
  const credentials = { email, password: DEMO_PASSWORD };
  const oldTokens = await sendAnonymously<Tokens>('POST', '/auth/login', credentials).catch(() => undefined);
  if (oldTokens) await createClient(apiUrl, oldTokens.accessToken)('DELETE', '/account');

  const sendRequest = createClient(
    apiUrl,
    (await sendAnonymously<Tokens>('POST', '/auth/register', { ...credentials, role })).accessToken,
  );
  return {
    sendRequest,
    user: await sendRequest<User>('PATCH', '/me', { ...profile, timeZone: DEMO_TIME_ZONE }),
  };
}

/** Uploads `fitbitDays` through the API as the caseload of `REPLAY_LOGIN`, shifted so that the last date is yesterday. */
export async function replayDays(apiUrl: string, fitbitDays: readonly FitbitDay[]) {
  const readAt = new Date().toISOString();
  const lastDate = fitbitDays.map(({ date }) => date).reduce(getLater);
  const shiftDays = countDaysBetween(lastDate, getLocalDate(readAt, DEMO_TIME_ZONE)) - 1;
  const caregiver = await recreateAccount(apiUrl, 'formal', REPLAY_LOGIN, {
    displayName: 'Robin Hale',
    org: 'Fitbit replay',
  });

  const personIds = new Set(fitbitDays.map(({ personId }) => personId));
  const rejected: UploadResult['rejected'] = [];
  for (const personId of personIds) {
    const { sendRequest } = await recreateAccount(apiUrl, 'senior', `fitbit-${personId}@keenwell.test`, {
      displayName: `Fitbit ${personId}`,
      diagnosisStage: 'healthy',
    });
    await sendRequest('PUT', `/assignments/${randomUUID()}`, { inviteCode: caregiver.user.inviteCode });
    const days = fitbitDays
      .filter((day) => day.personId === personId)
      .map((day) => ({ ...day, date: addDays(day.date, shiftDays), source: 'Fitbit', readAt }));
    rejected.push(...(await sendRequest<UploadResult>('PUT', '/activity', { days })).rejected);
  }
  return { personCount: personIds.size, rejected };
}
