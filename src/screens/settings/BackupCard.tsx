import {useState} from 'react';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {Icon} from '../../components/Icon';
import {Pairs, Row} from '../../components/layout';
import {Caption, Text} from '../../components/Text';
import {showToast} from '../../components/Toasts';
import {useFileWork} from '../../components/useFileWork';
import {useDevice} from '../../contexts/DeviceContext';
import {joinFacts} from '../../contexts/format';
import {useLanguage} from '../../contexts/LanguageContext';
import {useLogbook} from '../../contexts/LogbookContext';
import {
  applyRestore,
  MAX_BACKUP_MB,
  planRestore,
  readBackup,
  type RestorePlan,
  writeBackup,
} from '../../tasks/backup';

export function BackupCard() {
  const {t, format} = useLanguage();
  const {clock, files} = useDevice();
  const logbook = useLogbook();
  const work = useFileWork();
  const [plan, setPlan] = useState<RestorePlan | null>(null);
  const megabytes = format.number(MAX_BACKUP_MB);

  const save = () =>
    work.run(async onProgress => {
      const file = await writeBackup(logbook, clock, onProgress);
      if (file.ok) {
        return work.saveFile(file.value);
      }
      return file.reason === 'incomplete'
        ? t('storage.incomplete')
        : t('backup.refused.too_large', {megabytes});
    });

  const open = () =>
    work.run(async onProgress => {
      const picked = await files.pick();
      if (!picked) {
        return;
      }
      const backup = await readBackup(picked, clock, onProgress);
      if (!backup.ok) {
        return t(`backup.refused.${backup.reason}`, {megabytes});
      }
      const planned = await planRestore(logbook, backup.value);
      if (!planned.ok) {
        return t('storage.incomplete');
      }
      const {athletes, entries} = planned.value;
      return athletes.length + entries.length > 0
        ? setPlan(planned.value)
        : showToast('success', t('backup.nothingNew'));
    }, t('backup.refused.unreadable'));

  function restore(confirmed: RestorePlan) {
    setPlan(null);
    work.run(async onProgress => {
      const restored = await applyRestore(logbook, confirmed, onProgress);
      return restored.ok
        ? showToast('success', t('backup.restored'))
        : t('storage.incomplete');
    }, t('backup.cutOff'));
  }

  return (
    <Card>
      <Row>
        <Icon name="shield-halved" tone="action" />
        <Text variant="strong" grow>
          {t('settings.privacy')}
        </Text>
      </Row>
      <Caption>{t('backup.hint')}</Caption>
      {work.status}
      <Pairs>
        <Button
          look="onCard"
          label={t('backup.save')}
          disabled={work.busy}
          onPress={save}
        />
        <Button
          look="onCard"
          label={t('backup.restore')}
          disabled={work.busy}
          onPress={open}
        />
      </Pairs>
      {plan && (
        <ConfirmDialog
          title={t('backup.restore')}
          message={t('backup.willAdd')}
          onCancel={() => setPlan(null)}>
          <Text variant="heading">
            {joinFacts(
              t('counts.athletes', {count: plan.athletes.length}),
              t('counts.records', {count: plan.entries.length}),
            )}
          </Text>
          <Caption>{t('backup.nothingLost')}</Caption>
          <Button label={t('backup.restore')} onPress={() => restore(plan)} />
        </ConfirmDialog>
      )}
    </Card>
  );
}
