import type { ServerFrame, Topic } from '@keenwell/domain/api/frames';
import { api, getSeniorTags, type Tag, TAG_TYPES } from './api';
import { receiveMessage, rejectMessage, resumeChat } from './chat';
import { liveChanged } from './connection';
import { patchCaseloadRow } from './endpoints/caseload';
import { flushOutbox } from './outbox/upload';
import { announceNewReport } from './report-notice';
import type { AppThunk } from './store';
import { syncWearable } from './wearable';

const INVALIDATION_INTERVAL_MS = 500;

/** Connects the socket and applies its frames to the store. Returns a function that disconnects. */
export function startLiveUpdates(): AppThunk<() => void> {
  return (dispatch, _getState, { liveConnection }) => {
    const invalidator = createThrottledInvalidator((tags) => dispatch(api.util.invalidateTags(tags)));
    liveConnection.start({
      onLiveChange: (isLive) => dispatch(liveChanged(isLive)),
      onFrame(frame) {
        invalidator.addTags(getStaleTags(frame));
        dispatch(applyFrame(frame));
      },
    });
    return () => {
      liveConnection.stop();
      invalidator.cancel();
    };
  };
}

function applyFrame({ type, data }: ServerFrame): AppThunk<void> {
  return (dispatch) => {
    if (type === 'status:changed') dispatch(patchCaseloadRow(data));
    if (type === 'message:new') void dispatch(receiveMessage(data));
    if (type === 'error' && data.id) void dispatch(rejectMessage(data.id, data.message));
    if (type === 'report:new' || type === 'notice' || type === 'resync') void dispatch(announceNewReport());
    if (type === 'resync') {
      void dispatch(flushOutbox());
      void dispatch(syncWearable());
      void dispatch(resumeChat());
    }
  };
}

function getStaleTags({ type, data }: ServerFrame): Tag[] {
  switch (type) {
    case 'resync':
      return [...TAG_TYPES];
    case 'status:changed':
      return [...getSeniorTags(data.id), 'Updates', 'Reports'];
    case 'access:changed':
      return [...getSeniorTags(data.seniorId), 'Caseload', 'Links', 'Updates', 'Reports'];
    case 'data:changed':
      return getTopicTags(data.seniorId, data.topic);
    case 'report:new':
      return ['Reports'];
    case 'message:new':
    case 'listing:changed':
      return ['Threads'];
    default:
      return [];
  }
}

function getTopicTags(seniorId: string, topic: Topic): Tag[] {
  if (topic === 'reports') return ['Reports'];
  return topic === 'links' ? ['Links'] : getSeniorTags(seniorId);
}

/** Invalidates the first tags at once and later ones once per interval, so that a burst of frames causes few refetches. */
function createThrottledInvalidator(invalidateTags: (tags: Tag[]) => void) {
  const pendingTags: Tag[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushTags() {
    timer = pendingTags.length > 0 ? setTimeout(flushTags, INVALIDATION_INTERVAL_MS) : undefined;
    if (pendingTags.length > 0) invalidateTags(pendingTags.splice(0));
  }

  return {
    addTags(tags: Tag[]) {
      pendingTags.push(...tags);
      if (!timer) flushTags();
    },
    cancel: () => clearTimeout(timer),
  };
}
