import { formatGoal } from '@keenwell/domain/reports/figure-text';
import { t } from 'i18next';
import { Banner } from '../../components/Banner';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmButton } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Heading } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { removeItem } from '../../store/outbox/queue';
import type { OutboxItem } from '../../store/outbox/slice';
import { flushOutbox, retryItem } from '../../store/outbox/upload';

export function PendingUploads() {
  const outbox = useAppSelector((state) => state.outbox);
  const rejectedItems = outbox.filter(({ rejection }) => rejection !== null);
  const waitingCount = outbox.length - rejectedItems.length;
  const dispatch = useAppDispatch();
  const upload = useAction(() => dispatch(flushOutbox()));
  return (
    <Screen title={t('titles.PendingUploads')}>
      {outbox.length === 0 && <EmptyState icon="cloud-done" tone="good" title={t('pending.none')} />}
      {waitingCount > 0 && (
        <Banner
          tone="watch"
          icon="cloud-upload"
          title={t('pending.count', { count: waitingCount })}
          message={t('pending.explanation')}
        >
          <Button
            variant="secondary"
            label={t('pending.sendNow')}
            isBusy={upload.isRunning}
            onPress={upload.run}
          />
        </Banner>
      )}
      {rejectedItems.map((item) => (
        <RejectedItemCard key={item.itemId} item={item} />
      ))}
    </Screen>
  );
}

function describeItem({ kind, record }: OutboxItem): string {
  switch (kind) {
    case 'goal':
      return formatGoal({ ...record, customLabel: record.customLabel ?? null });
    case 'tap':
      return t('goals.didIt');
    case 'test':
      return t(`tests.titles.${record.testType}`);
    case 'round':
      return t(`games.names.${record.game}`);
  }
}

function RejectedItemCard({ item }: { item: OutboxItem }) {
  const dispatch = useAppDispatch();
  const retry = useAction(() => dispatch(retryItem(item)));
  return (
    <Card>
      <Heading>{describeItem(item)}</Heading>
      <Banner tone="concern" title={t('pending.rejected')} message={item.rejection ?? ''} />
      <ButtonRow>
        <Button variant="secondary" label={t('common.retry')} isBusy={retry.isRunning} onPress={retry.run} />
        <ConfirmButton
          label={t('common.discard')}
          title={t('pending.discardTitle')}
          message={t('pending.discardMessage')}
          confirmLabel={t('common.discard')}
          onConfirm={() => dispatch(removeItem(item.itemId))}
        />
      </ButtonRow>
    </Card>
  );
}
