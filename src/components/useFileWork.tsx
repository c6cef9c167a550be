import {useRef, useState} from 'react';
import {useDevice} from '../contexts/DeviceContext';
import {useLanguage} from '../contexts/LanguageContext';
import type {FileToSave} from '../device/types';
import {ProgressBar} from './Bar';
import {Notice} from './Notice';
import {showToast} from './Toasts';

/** Resolves with a message if it had to refuse. */
type Work = (onProgress: (share: number) => void) => Promise<string | void>;

/** Runs one backup, restore or export at a time, and shows how it is going. */
export function useFileWork() {
  const {t} = useLanguage();
  const {files} = useDevice();
  const running = useRef(false);
  const [share, setShare] = useState<number | null>(null);
  const [refusal, setRefusal] = useState<string | void>();

  return {
    busy: share !== null,
    status: (
      <>
        {share !== null && (
          <ProgressBar label={t('common.working')} share={share} />
        )}
        {refusal && <Notice look="danger" message={refusal} />}
      </>
    ),
    async run(work: Work, failure: string = t('save.failed')) {
      if (running.current) {
        return;
      }
      running.current = true;
      setRefusal();
      setShare(0);
      setRefusal(await work(setShare).catch(() => failure));
      setShare(null);
      running.current = false;
    },
    async saveFile(file: FileToSave) {
      if (await files.save(file)) {
        showToast('success', t('save.done'));
      }
    },
  };
}
