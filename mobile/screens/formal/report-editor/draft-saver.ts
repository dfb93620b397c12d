import { ReportInput } from '@keenwell/domain/api/reports';
import { formatActivityFrequency } from '@keenwell/domain/reports/targets';
import { ApiError } from '../../../services/http';
import { reportsApi } from '../../../store/endpoints/reports';
import {
  type DraftValues,
  type EditableDraft,
  removeDeviceCopy,
  writeDeviceCopy,
} from '../../../store/report-drafts';
import type { AppStore } from '../../../store/store';

const UPLOAD_DELAY_MS = 800;

export type SaveState = 'unchanged' | 'saving' | 'savedOnDevice' | 'saved';

/** The frequency text is derived from the goal, so that one input sets both. */
function toRequestBody(report: ReportInput): ReportInput {
  const recommendations = report.recommendations.map((item) =>
    item.goal ? { ...item, frequency: formatActivityFrequency(item.activityKey ?? null, item.goal) } : item,
  );
  return { ...report, recommendations };
}

/** Writes every change to the device at once, and uploads it after a short delay if it is valid. */
export function createDraftSaver(
  { id, values: initialValues, origin }: EditableDraft,
  dispatch: AppStore['dispatch'],
  onStateChange: (state: SaveState) => void,
) {
  let latestValues = initialValues;
  let hasUnsavedChanges = origin === 'device';
  let uploadTimer: ReturnType<typeof setTimeout> | undefined;
  /** Requests run one at a time, so that an older save cannot overwrite a newer one. */
  let lastRequest: Promise<unknown> = Promise.resolve();

  function enqueueRequest(sendRequest: () => Promise<void>): Promise<void> {
    clearTimeout(uploadTimer);
    const request = lastRequest.then(sendRequest);
    lastRequest = request.catch(() => undefined);
    return request;
  }

  async function uploadLatestValues() {
    const values = latestValues;
    await dispatch(
      reportsApi.endpoints.saveDraft.initiate(
        { ...toRequestBody(ReportInput.parse(values)), id },
        { track: false },
      ),
    ).unwrap();
    if (values !== latestValues) return;
    hasUnsavedChanges = false;
    await dispatch(removeDeviceCopy(values.seniorId));
    if (!hasUnsavedChanges) onStateChange('saved');
  }

  /** Invalid values and failed uploads stay on the device. */
  function uploadInBackground() {
    if (hasUnsavedChanges) enqueueRequest(uploadLatestValues).catch(() => onStateChange('savedOnDevice'));
  }

  return {
    recordChange(values: DraftValues) {
      const json = JSON.stringify(values);
      if (json === JSON.stringify(latestValues)) return;
      // A copy, because the form mutates its values in place.
      latestValues = JSON.parse(json) as DraftValues;
      hasUnsavedChanges = true;
      onStateChange('saving');
      void dispatch(writeDeviceCopy(id, latestValues));
      clearTimeout(uploadTimer);
      uploadTimer = setTimeout(uploadInBackground, UPLOAD_DELAY_MS);
    },
    uploadInBackground,
    /** Rejects if the upload fails. */
    uploadNow: () => enqueueRequest(uploadLatestValues),
    discardDraft: () =>
      enqueueRequest(async () => {
        const { error } = await dispatch(reportsApi.endpoints.deleteDraft.initiate(id, { track: false }));
        // A 403 means that the server has no such draft.
        if (error instanceof ApiError && error.status !== 403) throw error;
        hasUnsavedChanges = false;
        await dispatch(removeDeviceCopy(initialValues.seniorId));
      }),
  };
}
