import {useEffect} from 'react';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Select} from '../../components/form/Select';
import {Body, Frame, Pinned} from '../../components/Frame';
import {ListRow} from '../../components/ListRow';
import type {StackProps} from '../../components/routes';
import {Segmented} from '../../components/Segmented';
import {StorageNotice} from '../../components/StorageNotice';
import {showToast, useWrite} from '../../components/Toasts';
import {UnsavedGuard} from '../../components/UnsavedGuard';
import {useLanguage} from '../../contexts/LanguageContext';
import {type Language, languages, LANGUAGES} from '../../i18n/languages';
import {
  previewDropped,
  saveSettings,
  selectHasUnsavedSettings,
  selectShownSettings,
  settingsPreviewed,
} from '../../state/settings';
import {useAppDispatch, useAppSelector} from '../../state/store';
import type {Settings} from '../../tasks/documents';
import {MODES} from '../../theme/palettes';
import {CalibrationRow} from '../timer/CalibrationRow';
import {BackupCard} from './BackupCard';
import {PaletteSwatches} from './PaletteSwatches';

export function SettingsScreen({navigation}: StackProps<'settings'>) {
  const {t} = useLanguage();
  const dispatch = useAppDispatch();
  const write = useWrite();
  const settings = useAppSelector(selectShownSettings);
  const unsaved = useAppSelector(selectHasUnsavedSettings);
  const preview = (patch: Partial<Settings>) =>
    dispatch(settingsPreviewed(patch));

  // However this screen goes, a preview goes with it.
  useEffect(
    () => () => {
      dispatch(previewDropped());
    },
    [dispatch],
  );

  async function save() {
    if (await write(dispatch(saveSettings(settings)).unwrap())) {
      showToast('success', t('save.done'));
    }
  }

  return (
    <Frame title={t('settings.title')}>
      <Body>
        <StorageNotice />
        <Card title={t('settings.appearance')}>
          <PaletteSwatches
            value={settings.palette}
            onChange={palette => preview({palette})}
          />
          <Segmented
            label={t('settings.mode')}
            choices={MODES.map(value => ({
              value,
              label: t(`settings.modes.${value}`),
            }))}
            value={settings.mode}
            onChange={mode => preview({mode})}
          />
        </Card>
        <Select<Language | 'device'>
          label={t('settings.language')}
          choices={[
            {value: 'device', label: t('settings.deviceLanguage')},
            ...LANGUAGES.map(value => ({
              value,
              label: languages[value].ownName,
            })),
          ]}
          value={settings.locale ?? 'device'}
          onChange={tag => preview({locale: tag === 'device' ? null : tag})}
        />
        <CalibrationRow />
        <BackupCard />
        <ListRow
          ground="card"
          icon="circle-info"
          title={t('about.title')}
          onPress={() => navigation.navigate('about')}
        />
      </Body>
      <Pinned>
        <Button label={t('common.save')} disabled={!unsaved} onPress={save} />
      </Pinned>
      <UnsavedGuard unsaved={unsaved} />
    </Frame>
  );
}
