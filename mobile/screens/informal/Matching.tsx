import type { ListingMatch, ListingSearch } from '@keenwell/domain/api/matching';
import { SearchFields } from '@keenwell/domain/api/matching';
import { addDays } from '@keenwell/domain/calendar';
import { LISTING_KINDS } from '@keenwell/domain/enums';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/Banner';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import {
  FormDateRange,
  FormRadioGroup,
  FormTextField,
  SubmitButton,
} from '../../components/forms/FormFields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { listLoadedItems, PagedList } from '../../components/PagedList';
import { Pill } from '../../components/Pill';
import { Page, Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useNow';
import { formatDateRange } from '../../i18n/dates';
import { useRouter } from '../../navigation/useRouter';
import { matchingApi } from '../../store/endpoints/matching';
import { ListingSummary, listTaskOptions } from './ListingSummary';
import { usePosition } from './usePosition';

type Search = Omit<ListingSearch, 'cursor'>;

export function Matching() {
  const { t } = useTranslation();
  const { openScreen } = useRouter();
  const { requestPosition, banner } = usePosition();
  const today = useToday();
  const [search, setSearch] = useState<Search>();
  const form = useSchemaForm(
    SearchFields,
    { kind: 'offer', taskType: 'companionship', from: today, to: addDays(today, 14), distanceKm: 20 },
    async (fields) => {
      const position = await requestPosition();
      if (position) setSearch({ ...fields, ...position });
    },
  );

  if (search) return <SearchResults search={search} onChangeSearch={() => setSearch(undefined)} />;
  return (
    <Screen isTab title={t('titles.Matching')}>
      <ButtonRow>
        <Button
          variant="quiet"
          icon="megaphone"
          label={t('titles.OwnListings')}
          onPress={() => openScreen('OwnListings')}
        />
        <Button
          variant="quiet"
          icon="chatbubbles"
          label={t('titles.Threads')}
          onPress={() => openScreen('Threads')}
        />
      </ButtonRow>
      <FormRadioGroup
        isCompact
        control={form.control}
        name="kind"
        label={t('matching.searchKind')}
        options={LISTING_KINDS.map((value) => ({ value, label: t(`matching.searchKinds.${value}`) }))}
      />
      <FormRadioGroup
        isCompact
        control={form.control}
        name="taskType"
        label={t('matching.task')}
        options={listTaskOptions()}
      />
      <FormDateRange control={form.control} fromName="from" toName="to" />
      <FormTextField
        control={form.control}
        name="distanceKm"
        kind="integer"
        label={t('matching.distance')}
        hint={t('matching.privacy')}
        onSubmit={form.submit}
      />
      {banner}
      <SubmitButton form={form} icon="search" label={t('common.search')} />
    </Screen>
  );
}

function SearchResults({ search, onChangeSearch }: { search: Search; onChangeSearch: () => void }) {
  const { t } = useTranslation();
  const { openScreen } = useRouter();
  const query = matchingApi.useSearchListingsInfiniteQuery(search);
  return (
    <Page>
      <ScreenHeader
        isTab
        title={t(`matching.tasks.${search.taskType}`)}
        subtitle={t('matching.searchSummary', {
          distance: search.distanceKm,
          range: formatDateRange(search),
        })}
      />
      <PagedList
        query={query}
        items={listLoadedItems(query)}
        header={
          <Button
            variant="quiet"
            icon="options"
            label={t('matching.changeSearch')}
            onPress={onChangeSearch}
          />
        }
        emptyState={
          <>
            <EmptyState icon="search" title={t('matching.noResults')} message={t('matching.noResultsHint')} />
            <Button
              icon="add"
              label={t('titles.ListingEditor')}
              onPress={() => openScreen('ListingEditor')}
            />
          </>
        }
        renderItem={(match) => <MatchCard match={match} />}
      />
    </Page>
  );
}

function MatchCard({ match }: { match: ListingMatch }) {
  const { t } = useTranslation();
  const { openScreen } = useRouter();
  const [contactOwner] = matchingApi.useContactOwnerMutation();
  const contact = useAction(async () => openScreen('Chat', await contactOwner(match.id).unwrap()));
  return (
    <Card label={match.ownerName}>
      <ListingSummary listing={match} title={match.ownerName} />
      <Pill icon="location" tone="action" label={t('matching.distanceAway', { count: match.distanceKm })} />
      <ErrorBanner error={contact.error} onRetry={contact.run} />
      <Button
        icon="chatbubble"
        label={t('matching.contact')}
        isBusy={contact.isRunning}
        onPress={contact.run}
      />
    </Card>
  );
}
