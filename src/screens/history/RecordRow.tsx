import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {ListRow} from '../../components/ListRow';
import {routeIcons} from '../../components/routes';
import {joinFacts} from '../../contexts/format';
import {useLanguage} from '../../contexts/LanguageContext';
import {useAthleteName} from '../../contexts/LogbookContext';
import {type Entry, momentOf} from '../../tasks/records/schemas';
import {viewOf} from './recordViews';

interface Props {
  entry: Entry;
  /** Names the day, for a list that is not grouped by day. */
  dated?: boolean;
}

export const RecordRow = memo(function RecordAtAGlance({entry, dated}: Props) {
  const wording = useLanguage();
  const {format} = wording;
  const navigation = useNavigation();
  const {id: recordId, athleteId} = entry.record;
  const {tool, glance} = viewOf(entry);
  const when = (dated ? format.day : format.timeOfDay)(
    new Date(momentOf(entry)),
  );
  return (
    <ListRow
      {...glance(wording)}
      testID="record"
      icon={routeIcons[tool]}
      hint={joinFacts(useAthleteName(athleteId), when)}
      onPress={() => navigation.navigate('record', {recordId})}
    />
  );
});
