import { importTexts } from '@/locales/contact-import';
import { editingTexts } from '@/locales/editing';
import { contactImportEndpoints } from '@shared/contracts/contact-import';
import { limits } from '@shared/limits';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useMe } from './use-me';
import { useServices } from './use-services';
import { useSocketEvent } from './use-socket-event';
import { useTexts } from './use-texts';

/** Ten megabytes take a while on a mobile network. */
const timeoutMs = 120_000;
/** The screen shows a failure in place, where it stays to be read. */
const onError = () => {};

/** A file is first previewed, and saved only when the administrator has seen what it would do. */
export function useContactImport() {
  const t = useTexts(importTexts);
  const editing = useTexts(editingTexts);
  const { api, device } = useServices();
  const { id } = useMe().member;
  const [fileName, setFileName] = useState<string>();
  const [progress, setProgress] = useState({ stage: 'uploading' as 'uploading' | 'reading' | 'saving', done: 0 });

  useSocketEvent('import_progress', ({ memberId, saved, total }) => {
    if (memberId === id) setProgress({ stage: 'saving', done: saved / total });
  });

  function send(file: ArrayBuffer, preview: boolean) {
    const onProgress = (done: number) => setProgress({ stage: done < 1 ? 'uploading' : 'reading', done });
    onProgress(0);
    return api.call(contactImportEndpoints.run, { file, query: { preview: `${preview}` }, onProgress, timeoutMs });
  }

  const notRead = () => Promise.reject(new Error(editing('fileNotRead')));
  const saving = useMutation({ mutationFn: (file: ArrayBuffer) => send(file, false), onError });
  const previewing = useMutation({
    async mutationFn({ uri, size }: { uri: string; size: number }) {
      if (size > limits.importBytes) throw new Error(t('tooLarge', { megabytes: limits.importBytes / 1024 ** 2 }));
      const file = await device.files.read(uri).catch(notRead);
      return { file, result: await send(file, true) };
    },
    onError,
  });
  const picking = useMutation({
    // Phones give CSV and vCard files many different types, so none is ruled out here.
    mutationFn: () => device.files.pick(['*/*']).catch(notRead),
    onSuccess(picked) {
      if (!picked) return;
      setFileName(picked.name);
      saving.reset();
      previewing.mutate(picked);
    },
    onError,
  });

  return {
    fileName,
    progress: previewing.isPending || saving.isPending ? progress : null,
    result: saving.data ?? previewing.data?.result,
    saved: saving.isSuccess,
    failure: (picking.error ?? saving.error ?? previewing.error)?.message,
    choose: () => picking.mutate(),
    save: () => previewing.data && saving.mutate(previewing.data.file),
  };
}
