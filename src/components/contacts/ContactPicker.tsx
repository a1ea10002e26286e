import type { ReactElement } from 'react';
import type { ContactCandidate } from '../../domain/contacts/contactCandidates';
import { getIndexLetter } from '../../domain/people/indexLetter';
import { useContactSelection } from '../../hooks/contacts/useContactSelection';
import { formatCount, formatNumber } from '../../utils/text';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { EmptyState } from '../common/EmptyState';
import { RowList } from '../common/RowList';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { SearchField } from '../common/SearchField';
import { ContactRow } from './ContactRow';

interface ContactPickerProps {
  title: string;
  candidates: readonly ContactCandidate[];
  isLimited: boolean;
  onChooseMore: () => void;
}

function formatSubtitle(contactCount: number, importedCount: number): string {
  const total = formatCount(contactCount, 'contact');
  return importedCount === 0 ? total : `${total} · ${formatNumber(importedCount)} imported`;
}

export function ContactPicker({ title, candidates, isLimited, onChooseMore }: ContactPickerProps): ReactElement {
  const selection = useContactSelection(candidates);
  const { query, setQuery, matches, importedIds, selectedIds, selectedCount } = selection;

  const header = (
    <ScreenHeader title={title} subtitle={formatSubtitle(candidates.length, importedIds.size)}>
      <SearchField
        label="Search contacts"
        query={query}
        onChange={setQuery}
        trailing={
          <Chip
            label={selection.areMatchesSelected ? 'Clear all' : 'Select all'}
            disabled={!selection.hasSelectableMatches}
            onPress={selection.toggleMatches}
          />
        }
      />
    </ScreenHeader>
  );
  const importButton = (
    <Button
      label={selectedCount === 0 ? 'Import' : `Import ${formatCount(selectedCount, 'contact')}`}
      disabled={selectedCount === 0}
      isBusy={selection.isImporting}
      onPress={selection.importSelection}
    />
  );
  const limitedAccessBanner = (
    <Banner
      tone="info"
      icon="account-lock-outline"
      message="Only the contacts you shared are listed."
      action={{ label: 'Choose more', onPress: onChooseMore }}
    />
  );

  return (
    <Screen header={header} footer={importButton}>
      {matches.length === 0 ? (
        <EmptyState
          graphic="magnify"
          tone="neutral"
          title="No contacts found"
          message="Try another name, email or number."
        >
          {isLimited && <Button label="Choose more contacts" variant="secondary" onPress={onChooseMore} />}
        </EmptyState>
      ) : (
        <RowList
          scrollResetKey={query}
          items={matches}
          getKey={(candidate) => candidate.id}
          getHeading={(candidate) => getIndexLetter(candidate.searchKey)}
          header={isLimited ? limitedAccessBanner : undefined}
          renderRow={(candidate) => (
            <ContactRow
              candidate={candidate}
              isImported={importedIds.has(candidate.id)}
              isSelected={selectedIds.has(candidate.id)}
              onToggle={() => selection.toggleContact(candidate.id)}
            />
          )}
        />
      )}
    </Screen>
  );
}
