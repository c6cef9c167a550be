import {useState} from 'react';
import {IconButton} from '../../components/Button';
import {Backdrop, Body, Frame} from '../../components/Frame';
import type {StackProps} from '../../components/routes';
import {StorageNotice} from '../../components/StorageNotice';
import {useLanguage} from '../../contexts/LanguageContext';
import {useAthlete} from '../../contexts/LogbookContext';
import {AthleteProgress} from './AthleteProgress';
import {EditAthleteDialog} from './EditAthleteDialog';

export function AthleteScreen({route, navigation}: StackProps<'athlete'>) {
  const {t} = useLanguage();
  const athlete = useAthlete(route.params.athleteId);
  const [editing, setEditing] = useState(false);

  // Just deleted, and on its way out.
  if (!athlete) {
    return <Backdrop />;
  }
  return (
    <Frame
      title={athlete.name}
      action={
        <IconButton
          icon="pen"
          label={t('athletes.edit')}
          onPress={() => setEditing(true)}
        />
      }>
      <Body>
        <StorageNotice />
        <AthleteProgress athleteId={athlete.id} />
      </Body>
      {editing && (
        <EditAthleteDialog
          athlete={athlete}
          onClose={() => setEditing(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </Frame>
  );
}
