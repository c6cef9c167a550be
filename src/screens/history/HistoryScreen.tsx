import {useMemo, useState} from 'react';
import {useAthleteChoices} from '../../components/athletes/AthleteChooser';
import {IconButton} from '../../components/Button';
import {Dropdown} from '../../components/Dropdown';
import {EmptyState} from '../../components/EmptyState';
import {Frame, Pinned} from '../../components/Frame';
import {Pairs} from '../../components/layout';
import {routeIcons} from '../../components/routes';
import {useFileWork} from '../../components/useFileWork';
import {useDevice} from '../../contexts/DeviceContext';
import {useLanguage} from '../../contexts/LanguageContext';
import {useLogbookPart, useRecords} from '../../contexts/LogbookContext';
import {exportCsv} from '../../tasks/backup';
import {type Filter, findEntries} from '../../tasks/records/queries';
import {RECORD_KINDS} from '../../tasks/records/schemas';
import {RecordList} from './RecordList';
import {recordViews} from './recordViews';

export function HistoryScreen() {
  const {t, format} = useLanguage();
  const {clock} = useDevice();
  const {entries, allLoaded} = useRecords();
  const athletes = useLogbookPart('athletes');
  const problems = useLogbookPart('problems');
  const athleteChoices = useAthleteChoices();
  const work = useFileWork();
  const [chosen, setChosen] = useState<Filter>({});
  const {kind} = chosen;
  // Falls back to everyone if the chosen athlete has been deleted.
  const athleteId = athleteChoices.find(
    choice => choice.value === chosen.athleteId,
  )?.value;
  const found = useMemo(
    () => findEntries(entries, {athleteId, kind}),
    [entries, athleteId, kind],
  );

  const exportFound = () =>
    work.run(async onProgress => {
      if (problems.unread || problems.newer) {
        return t('storage.incomplete');
      }
      const decimalComma = format.number(0.5, 1).includes(',');
      await work.saveFile(
        await exportCsv(found, athletes, {clock, onProgress, decimalComma}),
      );
    });

  return (
    <Frame
      toolBar
      title={t('history.title')}
      action={
        <IconButton
          icon="file-export"
          label={t('history.export')}
          disabled={!allLoaded || found.length === 0 || work.busy}
          onPress={exportFound}
        />
      }>
      {entries.length > 0 && (
        <Pinned>
          <Pairs fitContent>
            <Dropdown
              icon="user"
              label={t('athletes.athlete')}
              choices={[
                {value: undefined, label: t('history.everyone')},
                ...athleteChoices,
              ]}
              value={athleteId}
              onChange={id => setChosen({kind, athleteId: id})}
            />
            <Dropdown
              icon={kind ? routeIcons[recordViews[kind].tool] : 'filter'}
              label={t('history.tool')}
              choices={[
                {value: undefined, label: t('history.allTools')},
                ...RECORD_KINDS.map(value => ({
                  value,
                  label: t(`${recordViews[value].tool}.title`),
                })),
              ]}
              value={kind}
              onChange={value => setChosen({athleteId, kind: value})}
            />
          </Pairs>
          {work.status}
        </Pinned>
      )}
      <RecordList
        // A new filter starts from the top.
        key={`${athleteId} ${kind}`}
        entries={found}
        foldDrills={athleteId === undefined && kind === undefined}
        empty={
          entries.length === 0 ? (
            <EmptyState
              icon={routeIcons.history}
              message={t('history.empty')}
            />
          ) : (
            <EmptyState
              icon="filter"
              message={t('history.noMatch')}
              action={{
                label: t('history.showAll'),
                onPress: () => setChosen({}),
              }}
            />
          )
        }
      />
    </Frame>
  );
}
