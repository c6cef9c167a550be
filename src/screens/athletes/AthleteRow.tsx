import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/Button';
import {Fill, Row} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import {joinFacts} from '../../contexts/format';
import {useLanguage} from '../../contexts/LanguageContext';
import type {Athlete} from '../../tasks/records/schemas';

interface Props {
  athlete: Athlete;
  /** Null until every record has loaded. */
  recordCount: number | null;
  onEdit(athleteId: string): void;
}

export const AthleteRow = memo(function AthleteListRow({
  athlete: {id, name, sex},
  recordCount,
  onEdit,
}: Props) {
  const {t} = useLanguage();
  const navigation = useNavigation();
  return (
    <Row style={styles.row}>
      <Fill>
        <ListRow
          testID="athlete"
          icon="person-running"
          title={name}
          hint={joinFacts(
            t(`sex.${sex}`),
            recordCount !== null && t('counts.records', {count: recordCount}),
          )}
          onPress={() => navigation.navigate('athlete', {athleteId: id})}
        />
      </Fill>
      <IconButton
        icon="pen"
        label={t('common.labelled', {label: t('athletes.edit'), value: name})}
        onPress={() => onEdit(id)}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: {gap: 0},
});
