import type { Report, ReportInput, ReportList } from '@keenwell/domain/api/reports';
import type * as z from 'zod';
import { getDraftKey, readJson, removeKey, writeJson } from '../services/storage';
import { selectUserId } from './session';
import type { AppThunk, RootState } from './store';

/** The editor's values as typed, so they can be invalid. */
export type DraftValues = z.input<typeof ReportInput>;

export interface EditableDraft {
  id: string;
  values: DraftValues;
  origin: 'device' | 'server' | 'proposal';
}

function getStorageKey(state: RootState, seniorId: string): string {
  return getDraftKey(selectUserId(state), `report.${seniorId}`);
}

/** A device copy exists only while it has changes that the server lacks, so it takes priority. */
export function loadSavedDraft(seniorId: string): AppThunk<Promise<EditableDraft | null>> {
  return async (_dispatch, getState, { dataClient }) => {
    const deviceCopy = await readJson<Omit<EditableDraft, 'origin'>>(getStorageKey(getState(), seniorId));
    if (deviceCopy) return { ...deviceCopy, origin: 'device' };
    const [header] = (
      await dataClient.sendRequest<ReportList>({ path: '/reports', query: { seniorId, filter: 'draft' } })
    ).items;
    if (!header) return null;
    return {
      id: header.id,
      values: toDraftValues(await dataClient.sendRequest<Report>({ path: `/reports/${header.id}` })),
      origin: 'server',
    };
  };
}

export function toDraftValues({
  seniorId,
  periodStart,
  periodEnd,
  summary,
  riskFlags,
  recommendations,
}: DraftValues): DraftValues {
  return { seniorId, periodStart, periodEnd, summary, riskFlags, recommendations };
}

export function writeDeviceCopy(id: string, values: DraftValues): AppThunk {
  return (_dispatch, getState) => writeJson(getStorageKey(getState(), values.seniorId), { id, values });
}

export function removeDeviceCopy(seniorId: string): AppThunk {
  return (_dispatch, getState) => removeKey(getStorageKey(getState(), seniorId));
}
