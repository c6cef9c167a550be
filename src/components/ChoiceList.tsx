import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useLanguage} from '../contexts/LanguageContext';
import {space} from '../theme/metrics';
import {DialogBar} from './Dialog';
import {SearchField} from './form/Field';
import {ChoiceRow} from './ListRow';
import {searchBy} from './search';
import type {Choice} from './Segmented';
import {Heading, Text} from './Text';

/** A shorter list is quicker to read than to search. */
export const SEARCHABLE_FROM = 9;

export interface ChoiceListProps<Value> {
  choices: readonly (Choice<Value> & {group?: string})[];
  value: Value;
  onChange(value: Value): void;
}

/** The body of a dialog that picks one of many. */
export function ChoiceList<Value extends string | null | undefined>({
  choices,
  value,
  onChange,
}: ChoiceListProps<Value>) {
  const {t} = useLanguage();
  const [query, setQuery] = useState('');
  const found = searchBy(
    choices,
    query,
    ({label, group = ''}) => label + group,
  );
  return (
    <>
      {choices.length >= SEARCHABLE_FROM && (
        <DialogBar>
          <SearchField value={query} onChangeText={setQuery} />
        </DialogBar>
      )}
      <FlatList
        data={found}
        initialNumToRender={12}
        keyboardShouldPersistTaps="handled"
        keyExtractor={choice => String(choice.value)}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <Text tone="muted" centered>
            {t('common.noMatch')}
          </Text>
        }
        renderItem={({item, index}) => (
          <View>
            {item.group !== found[index - 1]?.group && (
              <Heading variant="label" tone="muted" style={styles.group}>
                {item.group}
              </Heading>
            )}
            <ChoiceRow
              title={item.label}
              chosen={item.value === value}
              onPress={() => onChange(item.value)}
            />
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: {gap: 6, paddingHorizontal: space.lg, paddingVertical: space.sm},
  group: {paddingVertical: space.sm},
});
