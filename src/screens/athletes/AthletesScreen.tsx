import {useMemo, useState} from 'react';
import {AddAthleteDialog} from '../../components/athletes/AddAthleteDialog';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {SearchField} from '../../components/form/Field';
import {Frame, ListBody, Pinned} from '../../components/Frame';
import {routeIcons} from '../../components/routes';
import {searchBy} from '../../components/search';
import {StorageNotice} from '../../components/StorageNotice';
import {showToast} from '../../components/Toasts';
import {usePreferences} from '../../components/usePreferences';
import {useLanguage} from '../../contexts/LanguageContext';
import {
  useAthlete,
  useAthletes,
  useRecords,
} from '../../contexts/LogbookContext';
import type {Entry} from '../../tasks/records/schemas';
import {AthleteRow} from './AthleteRow';
import {EditAthleteDialog} from './EditAthleteDialog';

function countByAthlete(entries: readonly Entry[]) {
  const counts = new Map<string | null, number>();
  for (const {record} of entries) {
    counts.set(record.athleteId, (counts.get(record.athleteId) ?? 0) + 1);
  }
  return counts;
}

export function AthletesScreen() {
  const {t} = useLanguage();
  const athletes = useAthletes();
  const {entries, allLoaded} = useRecords();
  const counts = useMemo(() => countByAthlete(entries), [entries]);
  const [, changePreferences] = usePreferences();
  const [query, setQuery] = useState('');
  const [adding, setAdding] = useState(false);
  const [editingId, setEditingId] = useState<string | null>(null);
  const editing = useAthlete(editingId);
  const searchable = athletes.length > 1;

  return (
    <Frame toolBar title={t('athletes.title')}>
      {searchable && (
        <Pinned>
          <SearchField value={query} onChangeText={setQuery} />
        </Pinned>
      )}
      <ListBody
        data={searchBy(athletes, searchable ? query : '', ({name}) => name)}
        ListHeaderComponent={<StorageNotice />}
        ListEmptyComponent={
          <EmptyState
            icon={routeIcons.athletes}
            message={searchable ? t('common.noMatch') : t('athletes.empty')}
          />
        }
        renderItem={({item}) => (
          <AthleteRow
            athlete={item}
            recordCount={allLoaded ? (counts.get(item.id) ?? 0) : null}
            onEdit={setEditingId}
          />
        )}
      />
      <Pinned>
        <Button
          icon="plus"
          label={t('athletes.add')}
          onPress={() => setAdding(true)}
        />
      </Pinned>
      {adding && (
        <AddAthleteDialog
          onClose={() => setAdding(false)}
          onAdded={athleteId => {
            setQuery('');
            showToast('success', t('save.done'));
            // A lone sprinter's records are their own from the start.
            if (athletes.length === 0) {
              changePreferences({athleteId});
            }
          }}
        />
      )}
      {editing && (
        <EditAthleteDialog
          athlete={editing}
          onClose={() => setEditingId(null)}
          onDeleted={() => setEditingId(null)}
        />
      )}
    </Frame>
  );
}
