import {useMemo, useState} from 'react';
import {AthleteChooser} from '../../components/athletes/AthleteChooser';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Facts} from '../../components/Facts';
import {Body, Frame, Pinned} from '../../components/Frame';
import {Pairs} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import type {StackProps} from '../../components/routes';
import {Text} from '../../components/Text';
import {showToast, useWrite} from '../../components/Toasts';
import {joinFacts} from '../../contexts/format';
import {useLanguage} from '../../contexts/LanguageContext';
import {
  useAthleteName,
  useLogbook,
  useRecords,
} from '../../contexts/LogbookContext';
import {drillOf} from '../../tasks/records/queries';
import {type Entry, momentOf} from '../../tasks/records/schemas';
import {viewOf} from './recordViews';

export function RecordScreen({route, navigation}: StackProps<'record'>) {
  const {recordId} = route.params;
  const wording = useLanguage();
  const {t, format} = wording;
  const logbook = useLogbook();
  const write = useWrite();
  const {entries} = useRecords();
  const entry = useMemo(
    () => entries.find(({record}) => record.id === recordId),
    [entries, recordId],
  );
  const owner = useAthleteName(entry?.record.athleteId);
  const [moving, setMoving] = useState(false);

  /** The offer stays until it works: the toast holds the record's last copy. */
  function offerUndo(type: 'info' | 'error', deleted: Entry) {
    showToast(type, type === 'info' ? t('history.deleted') : t('save.failed'), {
      label: t('common.undo'),
      onPress: () =>
        logbook.add(deleted).catch(() => offerUndo('error', deleted)),
    });
  }

  async function deleteRecord(target: Entry) {
    if (await write(logbook.remove(target))) {
      if (navigation.isFocused()) {
        navigation.goBack();
      }
      offerUndo('info', target);
    }
  }

  if (!entry) {
    return (
      <Frame title={t('history.title')}>
        <EmptyState icon="trash" message={t('history.deleted')} />
      </Frame>
    );
  }

  const view = viewOf(entry);
  const drillId = drillOf(entry);
  const moment = new Date(momentOf(entry));
  return (
    <Frame title={t(`${view.tool}.title`)}>
      <Body>
        <Text variant="strong" centered>
          {joinFacts(owner, format.day(moment), format.timeOfDay(moment))}
        </Text>
        {view.result()}
        <Facts facts={view.facts(wording)} />
        {drillId && (
          <ListRow
            icon="users"
            title={t('drill.summary')}
            onPress={() => navigation.navigate('drillSummary', {drillId})}
          />
        )}
      </Body>
      <Pinned>
        <Pairs fitContent>
          <Button
            look="secondary"
            icon="user"
            label={t('history.move')}
            onPress={() => setMoving(true)}
          />
          <Button
            look="danger"
            icon="trash"
            label={t('common.delete')}
            onPress={() => deleteRecord(entry)}
          />
        </Pairs>
      </Pinned>
      {moving && (
        <AthleteChooser
          athleteId={entry.record.athleteId}
          onClose={() => setMoving(false)}
          onChoose={async athleteId => {
            if (await write(logbook.reassign(entry, athleteId))) {
              showToast('success', t('save.done'));
            }
          }}
        />
      )}
    </Frame>
  );
}
