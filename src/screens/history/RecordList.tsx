import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {LoadingState} from '../../components/EmptyState';
import {ListBody} from '../../components/Frame';
import {ListRow} from '../../components/ListRow';
import {StorageNotice} from '../../components/StorageNotice';
import {Heading} from '../../components/Text';
import {joinFacts} from '../../contexts/format';
import {useLanguage} from '../../contexts/LanguageContext';
import {useLogbookPart} from '../../contexts/LogbookContext';
import type {Entry} from '../../tasks/records/schemas';
import {space} from '../../theme/metrics';
import {type ListItem, listItems} from './listItems';
import {RecordRow} from './RecordRow';

const ROWS_AT_A_TIME = 100;

function DrillRow({drillId, entries}: {drillId: string; entries: Entry[]}) {
  const {t} = useLanguage();
  const navigation = useNavigation();
  const athletes = new Set(entries.map(({record}) => record.athleteId));
  return (
    <ListRow
      icon="users"
      title={t('drill.title')}
      hint={joinFacts(
        t('counts.athletes', {count: athletes.size}),
        t('counts.starts', {count: entries.length}),
      )}
      onPress={() => navigation.navigate('drillSummary', {drillId})}
    />
  );
}

function DayHeading({day}: {day: Date}) {
  const {format} = useLanguage();
  return (
    <Heading variant="label" tone="muted" style={styles.day}>
      {format.day(day)}
    </Heading>
  );
}

const ItemRow = memo(function RecordListItem({item}: {item: ListItem}) {
  if ('day' in item) {
    return <DayHeading day={item.day} />;
  }
  return 'entry' in item ? (
    <RecordRow entry={item.entry} />
  ) : (
    <DrillRow drillId={item.drillId} entries={item.entries} />
  );
});

const renderItem = ({item}: {item: ListItem}) => <ItemRow item={item} />;

interface Props {
  entries: readonly Entry[];
  /** Shows each drill as one row that opens its summary. */
  foldDrills?: boolean;
  empty: ReactElement;
}

export function RecordList({entries, foldDrills = false, empty}: Props) {
  const allLoaded = useLogbookPart('loaded') === 'all';
  const [wanted, setWanted] = useState(ROWS_AT_A_TIME);
  const items = useMemo(
    () => listItems(entries, wanted, foldDrills),
    [entries, wanted, foldDrills],
  );
  return (
    <ListBody
      testID="records"
      data={items}
      renderItem={renderItem}
      onEndReached={() =>
        items.length >= wanted && setWanted(wanted + ROWS_AT_A_TIME)
      }
      ListHeaderComponent={<StorageNotice />}
      ListHeaderComponentStyle={styles.notices}
      ListEmptyComponent={allLoaded ? empty : null}
      ListFooterComponent={allLoaded ? null : <LoadingState />}
    />
  );
}

const styles = StyleSheet.create({
  day: {paddingTop: space.xs},
  notices: {gap: space.sm},
});
