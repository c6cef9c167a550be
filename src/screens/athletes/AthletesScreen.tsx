import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {AthleteForm} from '../../components/athletes/AthleteForm';
import {Button, IconButton} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {EmptyState} from '../../components/EmptyState';
import {SearchField} from '../../components/form/Field';
import {Frame, ListBody, Pinned} from '../../components/Frame';
import {Fill, Row} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import {routeIcons} from '../../components/routes';
import {searchBy} from '../../components/search';
import {StorageNotice} from '../../components/StorageNotice';
import {showToast} from '../../components/Toasts';
import {usePreferences} from '../../components/usePreferences';
import {joinFacts} from '../../contexts/format';
import {useLanguage} from '../../contexts/LanguageContext';
import {
  useAthlete,
  useAthletes,
  useRecords,
} from '../../contexts/LogbookContext';
import type {Entry} from '../../tasks/records/schemas';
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
  const navigation = useNavigation();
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
        renderItem={({item: {id, name, sex}}) => (
          <Row style={styles.row}>
            <Fill>
              <ListRow
                testID="athlete"
                icon="person-running"
                title={name}
                hint={joinFacts(
                  t(`sex.${sex}`),
                  allLoaded &&
                    t('counts.records', {count: counts.get(id) ?? 0}),
                )}
                onPress={() => navigation.navigate('athlete', {athleteId: id})}
              />
            </Fill>
            <IconButton
              icon="pen"
              label={t('common.labelled', {
                label: t('athletes.edit'),
                value: name,
              })}
              onPress={() => setEditingId(id)}
            />
          </Row>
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
        <Dialog title={t('athletes.add')} onClose={() => setAdding(false)}>
          <AthleteForm
            onSaved={({id}) => {
              setAdding(false);
              setQuery('');
              showToast('success', t('save.done'));
              // A lone sprinter's records are their own from the start.
              if (athletes.length === 0) {
                changePreferences({athleteId: id});
              }
            }}
          />
        </Dialog>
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

const styles = StyleSheet.create({
  row: {gap: 0},
});
