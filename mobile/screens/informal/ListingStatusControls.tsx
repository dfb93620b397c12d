import type { Listing } from '@keenwell/domain/api/matching';
import type { ListingStatus } from '@keenwell/domain/enums';
import { useTranslation } from 'react-i18next';
import { LISTING_STATUS_APPEARANCES } from '../../components/appearances';
import { ErrorBanner } from '../../components/Banner';
import { Button, ButtonRow } from '../../components/Button';
import { Pill } from '../../components/Pill';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { matchingApi } from '../../store/endpoints/matching';

const NEXT_STATUSES: Record<ListingStatus, ListingStatus[]> = {
  open: ['agreed', 'closed'],
  agreed: ['done', 'open'],
  done: [],
  closed: ['open'],
};

/** The listing's status, and for its owner the buttons that change it. */
export function ListingStatusControls({ listing: { id, ownerId, status } }: { listing: Listing }) {
  const { t } = useTranslation();
  const [setListingStatus, change] = matchingApi.useSetListingStatusMutation();
  const isOwner = ownerId === useCurrentUser().id;
  return (
    <>
      <Pill {...LISTING_STATUS_APPEARANCES[status]} label={t(`matching.statuses.${status}`)} />
      <ErrorBanner error={change.error} />
      {isOwner && status !== 'done' && (
        <ButtonRow>
          {NEXT_STATUSES[status].map((nextStatus, index) => (
            <Button
              key={nextStatus}
              variant={index === 0 ? 'secondary' : 'quiet'}
              label={t(`matching.statusActions.${nextStatus}`)}
              onPress={() => void setListingStatus({ id, status: nextStatus })}
            />
          ))}
        </ButtonRow>
      )}
    </>
  );
}
