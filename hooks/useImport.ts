import { useEffect, useState } from 'react';
import { pickTextFile } from '@/lib/files/pickTextFile';
import {
  MAX_IMPORT_MB,
  type ImportPreview,
  type ImportRefusal,
  type ImportSource,
} from '@/lib/import/types';
import { report } from '@/lib/report';
import { importQuotes, pastedList } from '@/store/importQuotes';
import { useOwnQuotes } from '@/store/ownQuotes';

/** So that typing is not checked at every key. */
const CHECK_AFTER_MS = 200;

type Outcome = ImportPreview | ImportRefusal;

export type ImportState = {
  source: ImportSource;
  /** It stays in view while a newer source is checked. */
  preview?: ImportPreview;
  refusal?: ImportRefusal;
  stage: 'ready' | 'reading' | 'checking' | 'saving' | 'saved';
  /** How much of a long source has been checked, in percent. */
  progress?: number;
  setSource: (source: ImportSource) => void;
  chooseFile: () => Promise<void>;
  save: () => Promise<void>;
};

async function check(
  source: ImportSource,
  onProgress: (percent: number) => void,
): Promise<Outcome> {
  try {
    const { previewImport } = await import('@/lib/import/preview');
    return await previewImport(source, useOwnQuotes.getState().values(), onProgress);
  } catch (error) {
    report(error);
    return { refused: 'unreadable' };
  }
}

export function useImport(): ImportState {
  const [source, setSource] = useState<ImportSource>({ text: pastedList.getState() });
  const [checked, setChecked] = useState<{ source?: ImportSource; outcome?: Outcome }>({});
  const [progress, setProgress] = useState<number>();
  const [stage, setStage] = useState<ImportState['stage']>('ready');
  const isEmpty = !source.text && !source.name;
  const isStale = checked.source !== source;

  useEffect(() => pastedList.setState(''), []);

  useEffect(() => {
    if (isEmpty || !isStale) return;
    let current = true;
    const timer = setTimeout(async () => {
      const outcome = await check(source, (percent) => current && setProgress(percent));
      if (current) setChecked({ source, outcome });
    }, CHECK_AFTER_MS);
    return () => {
      current = false;
      clearTimeout(timer);
      setProgress(undefined);
    };
  }, [source, isEmpty, isStale]);

  const outcome = isEmpty && isStale ? undefined : checked.outcome;
  const preview = outcome && 'quotes' in outcome ? outcome : undefined;
  return {
    source,
    preview,
    refusal: outcome && 'refused' in outcome && !isStale ? outcome : undefined,
    stage: stage === 'ready' && isStale && !isEmpty ? 'checking' : stage,
    progress,
    setSource,
    async chooseFile() {
      const file = await pickTextFile(MAX_IMPORT_MB, () => setStage('reading'));
      if (!file) return;
      if ('refused' in file) setChecked({ source, outcome: file });
      else setSource(file);
      setStage('ready');
    },
    async save() {
      if (!preview) return;
      setStage('saving');
      setStage((await importQuotes(preview.quotes)) ? 'saved' : 'ready');
    },
  };
}
