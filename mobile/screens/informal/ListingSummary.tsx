import type { Listing } from '@keenwell/domain/api/matching';
import { TASK_TYPES, type TaskType } from '@keenwell/domain/enums';
import { t } from 'i18next';
import { CardHeader } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatDateRange } from '../../i18n/dates';

const TASK_ICONS: Record<TaskType, IconName> = {
  companionship: 'cafe',
  shopping: 'cart',
  transport: 'car',
  respite: 'bed',
  other: 'hand-left',
};

export function listTaskOptions() {
  return TASK_TYPES.map((value) => ({ value, label: t(`matching.tasks.${value}`) }));
}

export function getListingTitle({ kind, taskType }: Listing): string {
  return t(`matching.listingTitles.${kind}`, { task: t(`matching.tasks.${taskType}`) });
}

export function ListingSummary({
  listing,
  title = getListingTitle(listing),
}: {
  listing: Listing;
  title?: string;
}) {
  return (
    <>
      <CardHeader
        icon={TASK_ICONS[listing.taskType]}
        tone="good"
        title={title}
        subtitle={formatDateRange(listing)}
      />
      {listing.note ? <Text>{listing.note}</Text> : null}
    </>
  );
}
