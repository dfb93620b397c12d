import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/params';
import { matchingApi } from '../../store/endpoints/matching';
import { ListingStatusControls } from './ListingStatusControls';
import { getListingTitle, ListingSummary } from './ListingSummary';

export function OwnListings({ navigation }: ScreenProps<'OwnListings'>) {
  const { t } = useTranslation();
  const query = matchingApi.useGetOwnListingsQuery();
  return (
    <Screen
      title={t('titles.OwnListings')}
      onRefresh={query.refetch}
      footer={
        <Button
          icon="add"
          label={t('titles.ListingEditor')}
          onPress={() => navigation.push('ListingEditor')}
        />
      }
    >
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 && (
            <EmptyState
              icon="megaphone"
              title={t('matching.noListings')}
              message={t('matching.noListingsHint')}
            />
          )
        }
      </QueryView>
      {query.data?.items.map((listing) => (
        <Card key={listing.id} label={getListingTitle(listing)}>
          <ListingSummary listing={listing} />
          <ListingStatusControls listing={listing} />
        </Card>
      ))}
    </Screen>
  );
}
