import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import { useAppSelector } from '../../store/hooks';

/** Shown while the outbox has a write of the record `recordId`, or a tap of the goal `recordId`. */
export function PendingBadge({ recordId }: { recordId: string }) {
  const { t } = useTranslation();
  const isPending = useAppSelector(({ outbox }) =>
    outbox.some(({ kind, record }) => (kind === 'tap' ? record.goalId : record.id) === recordId),
  );
  return isPending ? <Pill icon="cloud-upload" tone="watch" label={t('pending.badge')} /> : null;
}
